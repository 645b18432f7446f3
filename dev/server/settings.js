// Ports and environment variables of the two local stacks: development and end-to-end tests.
const os = require('node:os');

const LOOPBACK_HOST = '127.0.0.1';
const EXPO_PORT = process.env.RCT_METRO_PORT || 8081;
const DEV_PORTS = { api: 4000, smtp: 4025, inbox: 4080 };
const E2E_PORTS = { api: 4100, smtp: 4125, inbox: 4180 };

// A URL without a host uses the Unix socket, where a stock PostgreSQL asks for no password.
const DATABASE_URL = process.env.DATABASE_URL || 'postgresql:///';
const REDIS_URL = process.env.REDIS_URL || `redis://${LOOPBACK_HOST}:6379`;

/** Returns the host under which a phone on the same network reaches this computer. */
function getLanHost() {
  const lanInterface = Object.values(os.networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  return process.env.REACT_NATIVE_PACKAGER_HOSTNAME || lanInterface?.address || LOOPBACK_HOST;
}

function replaceUrlPath(url, pathname) {
  return Object.assign(new URL(url), { pathname }).href;
}

function buildCommonEnvironment(ports) {
  return {
    SECRET_KEY: 'development-only-secret-key-0123456789',
    SMTP_HOST: LOOPBACK_HOST,
    SMTP_PORT: String(ports.smtp),
    SMTP_SECURITY: 'none',
    SMTP_USERNAME: '',
    SENDER_ADDRESS: 'sumtick@example.com',
  };
}

function getDevSettings() {
  const lanHost = getLanHost();
  const previewHosts = ['localhost', LOOPBACK_HOST, lanHost];
  return {
    bindHost: '0.0.0.0',
    ports: DEV_PORTS,
    shouldResetData: false,
    environment: {
      ...buildCommonEnvironment(DEV_PORTS),
      // The test login is public, so it must never reach the database that DATABASE_URL names.
      DATABASE_URL: replaceUrlPath(DATABASE_URL, '/sumtick_dev'),
      REDIS_URL: replaceUrlPath(REDIS_URL, '/12'),
      PUBLIC_URL: `http://${lanHost}:${DEV_PORTS.api}`,
      APP_LINK_BASE: process.env.APP_LINK_BASE || `exp://${lanHost}:${EXPO_PORT}/--/sign-in`,
      ATTACHMENT_DIRECTORY: 'instance/dev-attachments',
      CORS_ORIGINS: previewHosts.map((host) => `http://${host}:${EXPO_PORT}`).join(','),
    },
  };
}

/** @param {string} previewOrigin Origin of the browser preview under test. */
function getE2eSettings(previewOrigin) {
  return {
    bindHost: LOOPBACK_HOST,
    ports: E2E_PORTS,
    shouldResetData: true,
    environment: {
      ...buildCommonEnvironment(E2E_PORTS),
      DATABASE_URL: replaceUrlPath(DATABASE_URL, '/sumtick_e2e'),
      REDIS_URL: replaceUrlPath(REDIS_URL, '/13'),
      PUBLIC_URL: `http://${LOOPBACK_HOST}:${E2E_PORTS.api}`,
      APP_LINK_BASE: `${previewOrigin}/sign-in`,
      ATTACHMENT_DIRECTORY: 'instance/e2e-attachments',
      CORS_ORIGINS: previewOrigin,
    },
  };
}

module.exports = { E2E_PORTS, EXPO_PORT, LOOPBACK_HOST, getDevSettings, getE2eSettings };
