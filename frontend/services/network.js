import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

export function createNetwork() {
  return {
    /** Calls `listener(isOnline)` with the current state and with updates, which may repeat it. */
    subscribe(listener) {
      // isInternetReachable is false on a LAN without internet, where the server may be.
      const handleState = ({ isConnected }) => listener(isConnected !== false);
      getNetworkStateAsync().then(handleState);
      return addNetworkStateListener(handleState);
    },
  };
}
