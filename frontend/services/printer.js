import * as Print from 'expo-print';

import { PAGE_MARGIN } from '../print/shapes';

// iOS reads this option; Android reads the document's @page rule.
const margins = { top: PAGE_MARGIN, right: PAGE_MARGIN, bottom: PAGE_MARGIN, left: PAGE_MARGIN };

export function createPrinter() {
  return {
    /** Opens the system print dialog. Resolves whether the user prints or cancels. */
    async printHtml(html) {
      try {
        await Print.printAsync({ html, margins });
      } catch (error) {
        if (error.code !== 'ERR_PRINT_INCOMPLETE') {
          throw error;
        }
      }
    },
  };
}
