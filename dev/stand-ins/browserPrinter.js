// A browser cannot turn HTML into a PDF file, so the preview attaches this one-line document.
const NOTICE_PDF = `%PDF-1.4
1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj
2 0 obj <</Type /Pages /Kids [3 0 R] /Count 1>> endobj
3 0 obj <</Type /Page /Parent 2 0 R /MediaBox [0 0 612 792] /Contents 4 0 R
/Resources <</Font <</F1 <</Type /Font /Subtype /Type1 /BaseFont /Helvetica>>>>>>>> endobj
4 0 obj <</Length 71>> stream
BT /F1 14 Tf 72 720 Td (Only a phone renders the printable page.) Tj ET
endstream endobj
trailer <</Root 1 0 R /Size 5>>
%%EOF
`;

/** In a browser, expo-print ignores its `html` option and prints the app itself. */
export function createBrowserPrinter() {
  return {
    async printHtml(html) {
      document.querySelector('#print-frame')?.remove();
      const frame = Object.assign(document.createElement('iframe'), {
        id: 'print-frame',
        srcdoc: html,
      });
      frame.style = 'position: fixed; width: 0; height: 0; border: 0';
      await new Promise((resolve) => {
        frame.onload = resolve;
        document.body.append(frame);
      });
      frame.contentWindow.print();
    },

    createPdfFile: async () => new File([NOTICE_PDF], 'results.pdf', { type: 'application/pdf' }),
    deletePdfFiles() {},
  };
}
