const { defineConfig } = require('@playwright/test');

const { getChromiumLaunchOptions } = require('../dev/scripts/chromium');

const PREVIEW_PORT = 8190;

module.exports = defineConfig({
  outputDir: '../test-results',
  fullyParallel: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'dot',
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 15_000,
    launchOptions: getChromiumLaunchOptions(),
  },
  projects: [
    { name: 'journeys', testDir: 'journeys' },
    { name: 'screenshots', testDir: 'screenshots' },
  ],
  webServer: {
    command: `npm run preview --workspace dev -- --port ${PREVIEW_PORT}`,
    cwd: `${__dirname}/..`,
    port: PREVIEW_PORT,
    timeout: 600_000,
    env: { EXPO_OFFLINE: '1' },
  },
});
