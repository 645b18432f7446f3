const { expect, test } = require('@playwright/test');

const { getButton, pressButtons } = require('../support/userActions');

test.use({ viewport: { width: 320, height: 548 } });

for (const operationTitle of ['Addition', 'Subtraction', 'Multiplication', 'Division']) {
  test(`the largest ${operationTitle} hint is not clipped`, async ({ page }) => {
    await page.goto('/?data=extremes');

    await pressButtons(
      page,
      /^Mia,/,
      /^History/,
      new RegExp(operationTitle),
      / 20, no answer$/,
      'Show a hint',
    );

    await expect(page.getByLabel(/^Picture hint/)).toBeInViewport({ ratio: 1 });
  });
}

test('Test Run shows its last key without scrolling', async ({ page }) => {
  await page.goto('/?data=interrupted');

  await pressButtons(page, "Resume Mia's test");

  await expect(getButton(page, 'Next')).toBeInViewport({ ratio: 1 });
});
