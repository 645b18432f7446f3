import { getRetryDelayMs, markAccepted, markAttemptFailed } from '../domain/outbox';
import { submitMessage } from '../services/submitMessage';
import { listOwnMessages } from './outboxStore';

/** Sends the signed-in adult's queued messages, one at a time, as each becomes due. */
export function createOutboxSender({ services, database, stores }) {
  const { updateMessage, updateMessages } = stores.outboxStore.getState();
  const { sendAuthorized } = stores.accountStore.getState();
  let isSending = false;
  let retryTimer = null;

  async function sendMessage(message) {
    isSending = true;
    updateMessage(message.id, (current) => ({ ...current, status: 'sending' }));
    try {
      const { emailId } = await sendAuthorized(async (token) => {
        // The idempotency key must be stored before the server can see it.
        await database.flush();
        return submitMessage(services, token, message);
      });
      updateMessage(message.id, (current) => markAccepted(current, emailId));
    } catch (error) {
      updateMessage(message.id, (current) => markAttemptFailed(current, error, Date.now()));
    }
    isSending = false;
    sendDueMessages();
  }

  function sendDueMessages() {
    clearTimeout(retryTimer);
    const queuedMessages = listOwnMessages(stores).filter((message) => message.status === 'queued');
    if (isSending || queuedMessages.length === 0) {
      return;
    }
    const delaysMs = queuedMessages.map((message) => getRetryDelayMs(message, Date.now()));
    if (delaysMs.includes(0)) {
      sendMessage(queuedMessages[delaysMs.indexOf(0)]);
    } else {
      retryTimer = setTimeout(sendDueMessages, Math.min(...delaysMs));
    }
  }

  return {
    sendDueMessages,

    skipRetryDelays() {
      updateMessages((message) =>
        message.status === 'queued' ? { ...message, lastAttemptAtMs: null } : message,
      );
    },

    stop: () => clearTimeout(retryTimer),
  };
}
