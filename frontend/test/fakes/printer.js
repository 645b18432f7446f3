export function createFakePrinter() {
  const pdfFiles = new Set();
  return {
    pdfFiles,
    printHtml: jest.fn(),
    createPdfFile: jest.fn(async (html) => {
      const file = new Blob([html], { type: 'application/pdf' });
      pdfFiles.add(file);
      return file;
    }),
    deletePdfFiles: () => pdfFiles.clear(),
  };
}
