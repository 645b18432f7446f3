// Runs Python from the server's virtual environment.
const { spawnSync } = require('node:child_process');
const path = require('node:path');

const BACKEND_DIRECTORY = path.resolve(__dirname, '../../backend');
const INSTALL_COMMAND =
  'python3 -m venv backend/.venv && backend/.venv/bin/pip install -r backend/requirements-dev.lock';

/** Returns the standard output of `python <args>`, or exits this process if Python fails. */
function runPythonOrExit(args, environment) {
  const { error, status, stdout } = spawnSync('.venv/bin/python', args, {
    cwd: BACKEND_DIRECTORY,
    env: { ...process.env, ...environment, PYTHONPATH: BACKEND_DIRECTORY },
    stdio: ['ignore', 'pipe', 'inherit'],
    encoding: 'utf8',
  });
  if (error) {
    console.error(`Cannot run backend/.venv/bin/python (${error.code}). Run: ${INSTALL_COMMAND}`);
  }
  if (status !== 0) {
    process.exit(1);
  }
  return stdout;
}

module.exports = { BACKEND_DIRECTORY, runPythonOrExit };
