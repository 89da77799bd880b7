// Runs a test command against one real server, which it names in the command's environment.
import { spawnSync } from 'node:child_process';
import { startServerProcess } from '../testing/serverProcess.js';

const [command, ...args] = process.argv.slice(2);
const server = await startServerProcess();
const run = spawnSync(process.execPath, [command, ...args], {
  stdio: 'inherit',
  env: {
    ...process.env,
    TEST_SERVER_URL: server.url,
    TEST_SERVER_LOG: server.logFile,
    EXPO_PUBLIC_API_URL: server.url,
  },
});
await server.stop();
process.exit(run.status ?? 1);
