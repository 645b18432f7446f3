const path = require('node:path');

const { getChromiumLaunchOptions } = require('../../dev/scripts/chromium');

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const PREVIEW_PORT = 8190;
const PREVIEW_ORIGIN = `http://localhost:${PREVIEW_PORT}`;

/** Playwright on a production export of the browser preview. */
const baseConfig = {
  outputDir: path.join(ROOT_DIRECTORY, 'test-results'),
  fullyParallel: true,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'dot',
  use: {
    baseURL: PREVIEW_ORIGIN,
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    launchOptions: getChromiumLaunchOptions(),
  },
  webServer: {
    command: `npm run preview --workspace dev -- --port ${PREVIEW_PORT}`,
    cwd: ROOT_DIRECTORY,
    port: PREVIEW_PORT,
    timeout: 600_000,
    env: { EXPO_OFFLINE: '1' },
  },
};

module.exports = { baseConfig, PREVIEW_ORIGIN, ROOT_DIRECTORY };
