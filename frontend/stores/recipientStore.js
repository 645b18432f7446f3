import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';

export function createRecipientStore(repository) {
  return createStore((set, get) => {
    function saveRecipients(recipients) {
      repository.save(recipients);
      set({ recipients });
    }

    return {
      recipients: [],

      async load() {
        set({ recipients: await repository.read() });
      },

      addRecipient({ email, label }) {
        saveRecipients([...get().recipients, { id: randomUUID(), email, label }]);
      },

      updateRecipient({ id, email, label }) {
        saveRecipients(
          get().recipients.map((recipient) =>
            recipient.id === id ? { id, email, label } : recipient,
          ),
        );
      },

      removeRecipient(id) {
        saveRecipients(get().recipients.filter((recipient) => recipient.id !== id));
      },
    };
  });
}
