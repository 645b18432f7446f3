import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';

export function createRecipientStore({ repository, studentStore }) {
  const { replaceLastRecipient } = studentStore.getState();

  return createStore((set, get) => {
    const getAddress = (id) => get().recipients.find((recipient) => recipient.id === id).email;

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
        replaceLastRecipient(getAddress(id), email);
        saveRecipients(
          get().recipients.map((recipient) =>
            recipient.id === id ? { id, email, label } : recipient,
          ),
        );
      },

      removeRecipient(id) {
        replaceLastRecipient(getAddress(id), null);
        saveRecipients(get().recipients.filter((recipient) => recipient.id !== id));
      },
    };
  });
}
