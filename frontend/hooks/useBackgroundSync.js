import { useContext, useEffect } from 'react';
import { AppState } from 'react-native';

import { StoresContext, useLifecycleStore } from '../stores';

/** Runs the work that no screen starts, at launch and on every return to the foreground. */
export default function useBackgroundSync() {
  const { entitlementStore } = useContext(StoresContext);
  const hasLaunched = useLifecycleStore((state) => state.hasLaunched);

  useEffect(() => {
    if (!hasLaunched) {
      return undefined;
    }
    function handleAppState(appState) {
      if (appState === 'active') {
        entitlementStore.getState().verifyEntitlement();
      }
    }
    handleAppState('active');
    const subscription = AppState.addEventListener('change', handleAppState);
    return () => subscription.remove();
  }, [hasLaunched, entitlementStore]);
}
