import { createStore } from 'zustand';

/** The device's report is only a hint: it never prevents a request. */
export function createNetworkStore() {
  return createStore(() => ({ isOnline: true }));
}
