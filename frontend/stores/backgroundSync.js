import { AppState } from 'react-native';

import { createDeliveryTracker } from './deliveryTracker';
import { createOutboxSender } from './outboxSender';

/** Starts the work that no screen triggers. Returns a function that stops it. */
export function startBackgroundSync({ services, database, stores }) {
  const { accountStore, entitlementStore, networkStore, outboxStore, storageStatusStore } = stores;
  const sender = createOutboxSender({ services, database, stores });
  const tracker = createDeliveryTracker({ services, stores });

  function syncOutbox() {
    sender.sendDueMessages();
    tracker.updateConnection();
  }

  function handleAppState(appState) {
    if (appState === 'active') {
      entitlementStore.getState().verifyEntitlement();
      syncOutbox();
      tracker.fetchStatuses();
    }
  }

  function handleNetworkState(state) {
    const previousState = networkStore.getState();
    networkStore.setState(state);
    // Android reports a connection first, and a validated route to the internet later.
    if (Object.keys(state).some((flag) => state[flag] && previousState[flag] === false)) {
      sender.handleReconnect();
      tracker.fetchStatuses();
    }
    syncOutbox();
  }

  const storeUnsubscribers = [accountStore, outboxStore, storageStatusStore].map((store) =>
    store.subscribe(syncOutbox),
  );
  const subscriptions = [
    AppState.addEventListener('change', handleAppState),
    services.network.subscribe(handleNetworkState),
    services.signInLinks.subscribe(accountStore.getState().signInWithLink),
  ];
  // A kill during an upload leaves the attachment behind.
  services.printer.deletePdfFiles();
  handleAppState('active');

  return function stopBackgroundSync() {
    storeUnsubscribers.forEach((unsubscribe) => unsubscribe());
    subscriptions.forEach((subscription) => subscription.remove());
    sender.clearRetryTimer();
    tracker.closeConnection();
  };
}
