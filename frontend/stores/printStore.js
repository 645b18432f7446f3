import { createStore } from 'zustand';

import { renderHtmlDocument } from '../print/htmlDocument';

export function createPrintStore(printer) {
  return createStore((set) => ({
    /** The printer rejects a second job while one is pending, whichever screen started it. */
    isPrinting: false,

    /** Resolves to false when the print job fails. A cancelled job is no failure. */
    async printPages(pages) {
      set({ isPrinting: true });
      try {
        await printer.printHtml(renderHtmlDocument(pages));
        return true;
      } catch {
        return false;
      } finally {
        set({ isPrinting: false });
      }
    },
  }));
}
