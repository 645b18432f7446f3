import { Directory, Paths } from 'expo-file-system';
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

    /** Resolves to a file part for FormData. It holds a child's data until `deletePdfFiles`. */
    async createPdfFile(html) {
      const { uri } = await Print.printToFileAsync({ html, margins });
      return { uri, name: 'results.pdf', type: 'application/pdf' };
    },

    deletePdfFiles() {
      try {
        const outputDirectory = new Directory(Paths.cache, 'Print');
        if (outputDirectory.exists) {
          outputDirectory.delete();
        }
      } catch (error) {
        // The next send or launch tries again.
        console.warn('Deleting the PDF output directory failed', error);
      }
    },
  };
}
