const path = require('node:path');

const { expect, test } = require('@playwright/test');

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const SETTLE_DELAY_MS = 400;
const UNLABELED_CONTROLS =
  ':is(input, textarea, [tabindex="0"]):not([aria-label], [aria-hidden]), [tabindex="0"]:not([role])';

const DEVICES = {
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  phone: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  portrait: { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } },
  landscape: { viewport: { width: 1180, height: 820 }, insets: { top: 24, bottom: 20 } },
};

/** Each state has the preview's URL `query` and, optionally, a function `open(page)`. */
const STATES = {
  ...require('./testTakingStates'),
  ...require('./historyStates'),
  ...require('./adultStates'),
  ...require('./emailStates'),
  ...require('./classStates'),
};

for (const [deviceName, { viewport, insets }] of Object.entries(DEVICES)) {
  test.describe(() => {
    test.use({ viewport, reducedMotion: 'reduce' });

    for (const [stateName, { query, open }] of Object.entries(STATES)) {
      test(`${deviceName}/${stateName}`, async ({ page, context }) => {
        const session = await context.newCDPSession(page);
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
        await page.clock.install({ time: new Date('2027-01-08T16:30:00') });
        await page.goto(`/?${query}`);
        await expect(page.getByRole('heading').first()).toBeVisible();

        await open?.(page);
        await expect(page.locator(UNLABELED_CONTROLS)).toHaveCount(0);

        for (const colorScheme of ['light', 'dark']) {
          await page.emulateMedia({ colorScheme });
          await page.waitForTimeout(SETTLE_DELAY_MS);
          await page.screenshot({
            path: path.join(OUTPUT_DIRECTORY, deviceName, `${stateName}-${colorScheme}.png`),
          });
        }
      });
    }
  });
}
