import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

export function createNetwork() {
  return {
    /** Calls `listener` with the current state and with updates, which may repeat it. */
    subscribe(listener) {
      const handleState = ({ isConnected, isInternetReachable }) =>
        listener({ isConnected, isInternetReachable });
      getNetworkStateAsync().then(handleState);
      return addNetworkStateListener(handleState);
    },
  };
}
