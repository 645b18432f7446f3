const { expect, test } = require('@playwright/test');

const { openLatestTest, pressButtons, pressGatedButton } = require('../support/userActions');

/** Renders the document that the app sent to the print dialog, and returns its page count. */
async function countPrintedPages(page, format) {
  const html = await page.locator('#print-frame').getAttribute('srcdoc');
  const printPage = await page.context().newPage();
  await printPage.setContent(html);
  const pdf = await printPage.pdf({ format, path: test.info().outputPath('printed.pdf') });
  return pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
}

test.beforeEach(({ page }) => page.goto('/?data=class'));

for (const format of ['Letter', 'A4']) {
  for (const pageType of ['Graded page', 'Blank page']) {
    test(`${pageType}: 100 problems fit one ${format} sheet`, async ({ page }) => {
      await openLatestTest(page, 'Alex');
      await pressGatedButton(page, 'Print');
      await page.getByRole('radio', { name: pageType }).click();

      await pressButtons(page, 'Print');

      expect(await countPrintedPages(page, format)).toBe(1);
    });
  }

  test(`Class overview: 30 students fit one ${format} sheet`, async ({ page }) => {
    await pressGatedButton(page, 'Manage');

    await pressButtons(page, 'Class overview', 'Print');

    expect(await countPrintedPages(page, format)).toBe(1);
  });

  test(`Worksheets: each version and key takes one ${format} sheet`, async ({ page }) => {
    await pressGatedButton(page, 'Manage');
    await pressButtons(page, 'Worksheets', 'Increase different versions');
    await page.getByRole('switch', { name: 'Answer keys' }).click();

    await pressButtons(page, 'Print 4 pages');

    expect(await countPrintedPages(page, format)).toBe(4);
  });
}
