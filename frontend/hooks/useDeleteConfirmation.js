import { useCallback } from 'react';

import { useAdultGateStore, useConfirmationStore } from '../stores';

/** Returns a function that resolves to true once an adult has passed the gate and confirmed. */
export default function useDeleteConfirmation() {
  const requestAdultAccess = useAdultGateStore((state) => state.requestAdultAccess);
  const requestConfirmation = useConfirmationStore((state) => state.requestConfirmation);

  return useCallback(
    async ({ title, message, confirmLabel = 'Delete' }) =>
      (await requestAdultAccess()) &&
      requestConfirmation({ icon: 'trash', title, message, confirmLabel, isDestructive: true }),
    [requestAdultAccess, requestConfirmation],
  );
}
