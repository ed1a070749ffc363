// Prepares the database, then runs the API, Metro and the browser preview until one of them exits.
import { spawnSync } from 'node:child_process';

import concurrently from 'concurrently';

function runPython(args, options) {
  return spawnSync('poetry', ['-C', 'apps/api', 'run', 'python', ...args], options);
}

function exitWithError(message) {
  console.error(message);
  process.exit(1);
}

const importCheck = runPython(['-c', 'import unsaid, uvicorn']);
if (importCheck.error) {
  exitWithError('Poetry is not on PATH. Run: pipx install poetry && poetry -C apps/api install');
}
if (importCheck.status !== 0) {
  exitWithError("The server's packages are not installed. Run: poetry -C apps/api install");
}

// Runs alone, so that a database error is not lost in the bundlers' output.
if (runPython(['-m', 'dev', '--no-serve'], { stdio: 'inherit' }).status !== 0) process.exit(1);

// Without --host, Metro listens on every interface.
const metroHost = process.env.API_HOST ?? '127.0.0.1';
const commands = [
  { name: 'api', command: 'npm run --silent dev:api' },
  { name: 'metro', command: `npm start --silent -w apps/mobile -- --host ${metroHost}` },
  { name: 'preview', command: 'npm run --silent dev:preview' },
];
concurrently(commands, { killOthersOn: ['success', 'failure'] }).result.catch(() =>
  process.exit(1),
);
