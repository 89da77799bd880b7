// Runs a test command with TEST_DATABASE_URL naming a throwaway PostgreSQL server.
import { spawnSync } from 'node:child_process';
import { startPostgres } from '../testing/postgres.js';

const postgres = await startPostgres({ settings: { max_connections: 300 } });
// Ctrl-C ends the tests, and this process stays to remove the server.
process.on('SIGINT', () => {});
const run = spawnSync(process.execPath, process.argv.slice(2), {
  stdio: 'inherit',
  env: { ...process.env, TEST_DATABASE_URL: postgres.url },
});
await postgres.remove();
process.exit(run.status ?? 1);
