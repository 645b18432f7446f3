const { execSync } = require('node:child_process');

/** Playwright's launch options for the Chromium in CHROMIUM_PATH or, by default, on PATH. */
function getChromiumLaunchOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH ?? execSync('command -v chromium || true').toString().trim();
  if (!executablePath) {
    throw new Error(
      'chromium is not on PATH: set CHROMIUM_PATH to a Chromium or Chrome executable',
    );
  }
  return { executablePath };
}

module.exports = { getChromiumLaunchOptions };
