import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const StoresContext = createContext(null);

/** Returns a hook that takes a selector and subscribes to one store of `createStores`. */
function createStoreHook(storeName) {
  return function useSelectedState(selector) {
    return useStore(useContext(StoresContext)[storeName], selector);
  };
}

export const useAdultGateStore = createStoreHook('adultGateStore');
export const useAppSettingsStore = createStoreHook('appSettingsStore');
export const useConfirmationStore = createStoreHook('confirmationStore');
export const useEntitlementStore = createStoreHook('entitlementStore');
export const useHistoryStore = createStoreHook('historyStore');
export const useLifecycleStore = createStoreHook('lifecycleStore');
export const usePrintStore = createStoreHook('printStore');
export const useRecipientStore = createStoreHook('recipientStore');
export const useStorageStatusStore = createStoreHook('storageStatusStore');
export const useStudentStore = createStoreHook('studentStore');
export const useTestRunStore = createStoreHook('testRunStore');
