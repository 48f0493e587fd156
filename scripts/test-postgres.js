// Runs the server's tests, or those named, on a throwaway PostgreSQL.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { startPostgres } from './postgres.js';
import { ROOT } from './stamp.js';

const postgres = await startPostgres();
const tests = spawn('npx', ['vitest', 'run', '--project', 'server', ...process.argv.slice(2)], {
  cwd: ROOT,
  stdio: 'inherit',
  env: { ...process.env, TEST_DATABASE_URL: postgres.url },
});
// Ctrl-C reaches the tests too, and this process stays to clear up after them.
process.on('SIGINT', () => {});
const [code] = await once(tests, 'close').finally(postgres.remove);
process.exitCode = code ?? 1;
