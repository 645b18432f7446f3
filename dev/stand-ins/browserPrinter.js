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
  };
}
