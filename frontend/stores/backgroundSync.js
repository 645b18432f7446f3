import { AppState } from 'react-native';

import { createDeliveryTracker } from './deliveryTracker';
import { createOutboxSender } from './outboxSender';

/** Starts the work that no screen triggers. Returns a function that stops it. */
export function startBackgroundSync({ services, database, stores }) {
  const { accountStore, entitlementStore, networkStore, outboxStore } = stores;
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

  function handleNetworkState(isOnline) {
    const hasReconnected = isOnline && !networkStore.getState().isOnline;
    networkStore.setState({ isOnline });
    if (hasReconnected) {
      sender.skipRetryDelays();
      tracker.fetchStatuses();
    }
  }

  const storeUnsubscribers = [
    outboxStore.subscribe(syncOutbox),
    accountStore.subscribe(syncOutbox),
  ];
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
    sender.stop();
    tracker.stop();
  };
}
