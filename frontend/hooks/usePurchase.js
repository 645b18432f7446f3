import { useState } from 'react';

import { useAdultGateStore, useEntitlementStore } from '../stores';

/** Runs Buy and Restore behind the adult gate, and holds the latest one's result. */
export default function usePurchase() {
  const requestAdultAccess = useAdultGateStore((state) => state.requestAdultAccess);
  const runBillingAction = useEntitlementStore((state) => state.runBillingAction);
  const [pendingAction, setPendingAction] = useState(null);
  const [result, setResult] = useState(null);

  /** @param {'buy' | 'restore'} action */
  async function startAction(action) {
    if (!(await requestAdultAccess())) {
      return;
    }
    setResult(null);
    setPendingAction(action);
    setResult(await runBillingAction(action));
    setPendingAction(null);
  }

  return { pendingAction, result, startAction };
}
