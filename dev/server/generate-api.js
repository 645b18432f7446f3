// Generates backend/openapi.json and the app's API types. With --check, fails if either is stale.
const fs = require('node:fs');
const path = require('node:path');
const { parseArgs } = require('node:util');

const { runPythonOrExit } = require('./python');
const { getDevSettings } = require('./settings');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const TYPES_HEADER = '// Generated from backend/openapi.json by `npm run generate:api`.\n\n';

async function generateFiles() {
  const { default: generateTypes, astToString } = await import('openapi-typescript');
  const specification = runPythonOrExit(
    ['-m', 'flask', '--app', 'sumtick.app', 'openapi', 'print'],
    getDevSettings().environment,
  );
  const types = astToString(await generateTypes(JSON.parse(specification)));
  return {
    'backend/openapi.json': specification,
    'frontend/services/api/schema.d.ts': TYPES_HEADER + types,
  };
}

async function main() {
  const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });
  for (const [relativePath, content] of Object.entries(await generateFiles())) {
    const filePath = path.join(ROOT_DIRECTORY, relativePath);
    if (!options.check) {
      fs.writeFileSync(filePath, content);
    } else if (fs.readFileSync(filePath, 'utf8') !== content) {
      console.error(`${relativePath} differs from the server's code. Run: npm run generate:api`);
      process.exitCode = 1;
    }
  }
}

main();
