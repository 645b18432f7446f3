// `npm run dev`: starts the server stack, then Expo.
const { spawn } = require('node:child_process');

const { EXPO_PORT, LOOPBACK_HOST, getDevSettings } = require('./settings');
const { startStack } = require('./stack');
const testLogin = require('./test-login.json');

function printAddresses({ environment, ports }) {
  console.log(`
  API              ${environment.PUBLIC_URL}
  Mail inbox       http://${LOOPBACK_HOST}:${ports.inbox}
  Browser preview  http://localhost:${EXPO_PORT}
  Test login       ${testLogin.email} / ${testLogin.password}
`);
}

function startExpo({ ports }) {
  // Expo inherits the terminal, which its QR code and key commands require.
  const expo = spawn('npm', ['run', 'start', '--workspace', 'dev'], {
    env: { ...process.env, EXPO_PUBLIC_API_PORT: String(ports.api) },
    stdio: 'inherit',
  });
  // Expo reads Ctrl-C as a key and exits, so the stack gets no signal from the terminal.
  expo.on('exit', (exitCode) => {
    process.exitCode = exitCode;
    process.kill(process.pid, 'SIGINT');
  });
  process.on('exit', () => expo.kill());
}

async function main() {
  const settings = getDevSettings();
  await startStack(settings);
  printAddresses(settings);
  startExpo(settings);
}

main();
