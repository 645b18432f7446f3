import { getRetryDelayMs, markAccepted, markAttemptFailed } from '../domain/outbox';
import { submitMessage } from '../services/submitMessage';
import { listOwnMessages } from './outboxStore';

/** Sends the signed-in adult's queued messages, one at a time, as each becomes due. */
export function createOutboxSender({ services, database, stores }) {
  const { updateMessage, updateMessages } = stores.outboxStore.getState();
  const { sendAuthorized } = stores.accountStore.getState();
  let isSending = false;
  let wasOffline = false;
  let retryTimer = null;

  const isConnected = () => stores.networkStore.getState().isConnected;
  const hasUnsavedChanges = () => stores.storageStatusStore.getState().unsavedKind !== null;

  async function attemptSubmission(message) {
    const isRemoved = () =>
      !stores.outboxStore.getState().messages.some(({ id }) => id === message.id);
    wasOffline = isConnected() === false;
    try {
      const { emailId } = await sendAuthorized((token) =>
        submitMessage(services, { token, message, isRemoved }),
      );
      updateMessage(message.id, (current) => markAccepted(current, emailId));
    } catch (error) {
      updateMessage(message.id, (current) =>
        markAttemptFailed(current, error, { nowMs: Date.now(), wasOffline }),
      );
    }
  }

  async function sendMessage(message) {
    isSending = true;
    updateMessage(message.id, (current) => ({ ...current, status: 'sending' }));
    // The idempotency key must be stored before the server can see it.
    await database.flush();
    if (hasUnsavedChanges() || !listOwnMessages(stores).some(({ id }) => id === message.id)) {
      updateMessage(message.id, (current) => ({ ...current, status: 'queued' }));
    } else {
      await attemptSubmission(message);
    }
    isSending = false;
    sendDueMessages();
  }

  function sendDueMessages() {
    clearTimeout(retryTimer);
    const queuedMessages = listOwnMessages(stores).filter((message) => message.status === 'queued');
    if (isSending || hasUnsavedChanges() || queuedMessages.length === 0) {
      return;
    }
    const delaysMs = queuedMessages.map((message) =>
      getRetryDelayMs(message, { nowMs: Date.now(), isOnline: isConnected() }),
    );
    if (delaysMs.includes(0)) {
      sendMessage(queuedMessages[delaysMs.indexOf(0)]);
    } else {
      retryTimer = setTimeout(sendDueMessages, Math.min(...delaysMs));
    }
  }

  return {
    sendDueMessages,

    /** Makes every queued message due, and the one being sent too if its attempt fails. */
    handleReconnect() {
      wasOffline = true;
      updateMessages((message) =>
        message.status === 'queued' ? { ...message, lastAttemptAtMs: null } : message,
      );
    },

    clearRetryTimer: () => clearTimeout(retryTimer),
  };
}
