import { createStore } from 'zustand';

/** The device's report, null until it arrives. It is only a hint and never prevents a request. */
export function createNetworkStore() {
  return createStore(() => ({ isConnected: null, isInternetReachable: null }));
}
