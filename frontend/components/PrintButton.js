import { useState } from 'react';

import { usePrintStore } from '../stores';
import Banner from './Banner';
import Button from './Button';

/** Prints the pages that `createPages()` returns, and reports a failure above itself. */
export default function PrintButton({ label = 'Print', createPages, disabled, onDone }) {
  const isPrinting = usePrintStore((state) => state.isPrinting);
  const printPages = usePrintStore((state) => state.printPages);
  const [hasFailed, setHasFailed] = useState(false);

  async function handlePress() {
    setHasFailed(false);
    if (await printPages(createPages())) {
      onDone?.();
    } else {
      setHasFailed(true);
    }
  }

  return (
    <>
      {hasFailed && (
        <Banner
          tone="warning"
          icon="warning"
          message="Couldn't print. Check the printer and try again."
        />
      )}
      <Button
        label={label}
        icon="print"
        isBusy={isPrinting}
        disabled={disabled}
        onPress={handlePress}
      />
    </>
  );
}
