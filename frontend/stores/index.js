import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const StoresContext = createContext(null);

/** Returns a hook that subscribes to one store of `createStores`, with an optional selector. */
function createStoreHook(storeName) {
  return function useSelectedState(selector) {
    return useStore(useContext(StoresContext)[storeName], selector);
  };
}

export const useAccountStore = createStoreHook('accountStore');
export const useAdultGateStore = createStoreHook('adultGateStore');
export const useAppSettingsStore = createStoreHook('appSettingsStore');
export const useConfirmationStore = createStoreHook('confirmationStore');
export const useEntitlementStore = createStoreHook('entitlementStore');
export const useHistoryStore = createStoreHook('historyStore');
export const useLifecycleStore = createStoreHook('lifecycleStore');
export const useNetworkStore = createStoreHook('networkStore');
export const useOutboxStore = createStoreHook('outboxStore');
export const usePrintStore = createStoreHook('printStore');
export const useRecipientStore = createStoreHook('recipientStore');
export const useStorageStatusStore = createStoreHook('storageStatusStore');
export const useStudentStore = createStoreHook('studentStore');
export const useTestRunStore = createStoreHook('testRunStore');
