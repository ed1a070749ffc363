// Exits with one line that names the fix if the server cannot start for lack of its packages.
import { spawnSync } from 'node:child_process';

const result = spawnSync('poetry', [
  '-C',
  'apps/api',
  'run',
  'python',
  '-c',
  'import unsaid, uvicorn',
]);

if (result.error) {
  console.error('Poetry is not on PATH. Run: pipx install poetry && poetry -C apps/api install');
  process.exit(1);
}
if (result.status !== 0) {
  console.error("The server's packages are not installed. Run: poetry -C apps/api install");
  process.exit(1);
}
