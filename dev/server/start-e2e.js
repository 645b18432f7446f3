// Starts the server stack for end-to-end tests: on loopback, with emptied data and without Expo.
const { getE2eSettings } = require('./settings');
const { startStack } = require('./stack');

const [previewOrigin] = process.argv.slice(2);
if (!URL.canParse(previewOrigin)) {
  console.error('Usage: node dev/server/start-e2e.js <origin of the browser preview>');
  process.exit(2);
}

startStack(getE2eSettings(new URL(previewOrigin).origin)).then(() => {
  console.log('Server stack is ready');
});
