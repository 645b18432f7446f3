import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useConfirmationStore } from '../stores';

/**
 * Asks for confirmation before the screen closes while `hasChanges` is true. Returns
 * `confirmDiscard`, which asks the same question, and `saveAndClose(save, close)`, which calls
 * `save` at most once and then `close` (by default, going back) without asking.
 */
export default function useUnsavedChangesGuard(hasChanges) {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmationStore((state) => state.requestConfirmation);
  const isSavedRef = useRef(false);

  async function confirmDiscard() {
    if (!hasChanges || isSavedRef.current) {
      return true;
    }
    return requestConfirmation({
      icon: 'create',
      title: 'Discard your changes?',
      message: "What you entered here won't be kept.",
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
  }

  function saveAndClose(save, close = navigation.goBack) {
    if (!isSavedRef.current) {
      isSavedRef.current = true;
      save();
      close();
    }
  }

  usePreventRemove(hasChanges, async ({ data }) => {
    if (await confirmDiscard()) {
      navigation.dispatch(data.action);
    }
  });

  return { confirmDiscard, saveAndClose };
}
