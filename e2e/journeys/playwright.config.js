const { defineConfig } = require('@playwright/test');

const { E2E_PORTS, LOOPBACK_HOST } = require('../../dev/server/settings');
const { baseConfig, PREVIEW_ORIGIN, ROOT_DIRECTORY } = require('../support/baseConfig');

const serverStack = {
  command: `node dev/server/start-e2e.js ${PREVIEW_ORIGIN}`,
  cwd: ROOT_DIRECTORY,
  url: `http://${LOOPBACK_HOST}:${E2E_PORTS.api}/health`,
  timeout: 120_000,
  gracefulShutdown: { signal: 'SIGINT', timeout: 15_000 },
};

module.exports = defineConfig({ ...baseConfig, webServer: [baseConfig.webServer, serverStack] });
