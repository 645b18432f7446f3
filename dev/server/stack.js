// Starts the API, the worker and the local mail inbox.
const path = require('node:path');
const { setTimeout: sleep } = require('node:timers/promises');
const { concurrently } = require('concurrently');

const { BACKEND_DIRECTORY, runPythonOrExit } = require('./python');
const { LOOPBACK_HOST } = require('./settings');

const POLL_INTERVAL_MS = 200;

function buildCommands({ bindHost, ports, environment }) {
  const smtpOptions = `--ip ${LOOPBACK_HOST} --smtp ${ports.smtp}`;
  const inboxOptions = `--web-ip ${LOOPBACK_HOST} --web ${ports.inbox}`;
  const commandsByName = {
    api: `.venv/bin/gunicorn --bind ${bindHost}:${ports.api} --graceful-timeout 1 --log-level warning`,
    worker: '.venv/bin/celery --quiet --app sumtick.worker worker --beat',
    inbox: `../node_modules/.bin/maildev --silent ${smtpOptions} ${inboxOptions}`,
  };
  return Object.entries(commandsByName).map(([name, command]) => ({
    name,
    command: `exec ${command}`,
    env: environment,
  }));
}

async function waitForUrl(url) {
  const response = await fetch(url).catch(() => null);
  if (!response?.ok) {
    await sleep(POLL_INTERVAL_MS);
    await waitForUrl(url);
  }
}

/**
 * Prepares the database and starts the processes. When one of them ends, the others are stopped
 * and this process exits.
 *
 * @param settings The result of `getDevSettings` or `getE2eSettings`.
 * @returns {Promise<void>} Resolves when the API and the inbox respond.
 */
async function startStack(settings) {
  const { environment, ports, shouldResetData } = settings;
  const prepareScript = path.join(__dirname, 'prepare_database.py');
  runPythonOrExit(shouldResetData ? [prepareScript, '--reset'] : [prepareScript], environment);

  const { result } = concurrently(buildCommands(settings), {
    cwd: BACKEND_DIRECTORY,
    killOthersOn: ['success', 'failure'],
  });
  result.then(
    () => process.exit(),
    () => process.exit(1),
  );

  await waitForUrl(`http://${LOOPBACK_HOST}:${ports.inbox}`);
  await waitForUrl(`http://${LOOPBACK_HOST}:${ports.api}/health`);
}

module.exports = { startStack };
