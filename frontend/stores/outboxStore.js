import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';
import { shallow } from 'zustand/vanilla/shallow';

import { createMessage, pruneMessages, requeueMessage } from '../domain/outbox';

/** The stored outbox. `outboxSender` and `deliveryTracker` watch it and talk to the server. */
export function createOutboxStore(repository) {
  return createStore((set, get) => {
    function saveOutbox({ messages = get().messages, draft = get().draft }) {
      if (!shallow(messages, get().messages) || draft !== get().draft) {
        repository.save({ messages, draft });
        set({ messages, draft });
      }
    }

    return {
      /** OutboxEmail records, oldest first. */
      messages: [],
      /** The email that was being written when the adult left it to sign in. */
      draft: null,

      async load() {
        const { messages, draft } = await repository.read();
        // The idempotency key makes it safe to repeat an attempt that a kill interrupted.
        const resetStatus = (message) =>
          message.status === 'sending' ? { ...message, status: 'queued' } : message;
        set({ messages: messages.map(resetStatus), draft });
      },

      saveDraft: (draft) => saveOutbox({ draft }),

      /** Returns the new message's id. */
      enqueueMessage({ draft, summary, adult }) {
        const message = createMessage({
          draft,
          summary,
          adult,
          nowMs: Date.now(),
          createId: randomUUID,
        });
        saveOutbox({ messages: pruneMessages([...get().messages, message]), draft: null });
        return message.id;
      },

      /** Replaces each message with `transform(message)`. */
      updateMessages: (transform) => saveOutbox({ messages: get().messages.map(transform) }),

      updateMessage(id, transform) {
        get().updateMessages((message) => (message.id === id ? transform(message) : message));
      },

      retryMessage: (id, fields) =>
        get().updateMessage(id, (message) => requeueMessage({ ...message, ...fields }, randomUUID)),

      /** Removes the messages, and the draft, for which `predicate` is true. */
      removeMessages(predicate) {
        const { messages, draft } = get();
        saveOutbox({
          messages: messages.filter((message) => !predicate(message)),
          draft: draft && predicate(draft) ? null : draft,
        });
      },
    };
  });
}

/** Returns the messages of the signed-in adult, who is the only one that may send them. */
export function listOwnMessages({ outboxStore, accountStore }) {
  const { session } = accountStore.getState();
  return outboxStore
    .getState()
    .messages.filter((message) => message.adultUserId === session?.adultUserId);
}
