import { applyDeliveryStatus } from '../domain/outbox';
import { listOwnMessages } from './outboxStore';

// Socket events can be lost, and some networks block WebSockets.
const POLL_INTERVAL_MS = 60_000;

/** Follows accepted messages to their delivery result, over a socket that is open only till then. */
export function createDeliveryTracker({ services: { api, statusSocket }, stores }) {
  const { accountStore, outboxStore, studentStore } = stores;
  let connection = null;

  const listPendingMessages = () =>
    listOwnMessages(stores).filter((message) => message.delivery === 'pending');

  function handleStatus(status) {
    outboxStore.getState().updateMessages((message) => applyDeliveryStatus(message, status));
    status.failedRecipients.forEach((address) =>
      studentStore.getState().replaceLastRecipient(address, null),
    );
  }

  async function fetchStatus({ emailId }) {
    try {
      handleStatus(
        await accountStore.getState().sendAuthorized((token) => api.getEmailStatus(token, emailId)),
      );
    } catch (error) {
      // The server keeps a status for 30 days. Any other failure is retried by the next poll.
      if (error.code === 'not_found') {
        handleStatus({ emailId, status: 'unknown', failedRecipients: [] });
      }
    }
  }

  function fetchStatuses() {
    listPendingMessages().forEach(fetchStatus);
  }

  function closeConnection() {
    connection?.disconnect();
    clearInterval(connection?.pollInterval);
    connection = null;
  }

  function updateConnection() {
    const token =
      listPendingMessages().length > 0 ? accountStore.getState().session.token : undefined;
    if (token === connection?.token) {
      return;
    }
    closeConnection();
    if (token) {
      connection = {
        token,
        disconnect: statusSocket.connect({
          token,
          onConnect: fetchStatuses,
          onStatus: handleStatus,
        }),
        pollInterval: setInterval(fetchStatuses, POLL_INTERVAL_MS),
      };
    }
  }

  return { updateConnection, fetchStatuses, closeConnection };
}
