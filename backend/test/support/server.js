import { after } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { startServer } from '../../../testing/localServer.js';

export { startServer };

/** A reason to skip, unless the tests are being run on PostgreSQL. */
export const needsPostgres = !process.env.TEST_DATABASE_URL && 'needs TEST_DATABASE_URL';

/** A server that stops when the file's tests, or the calling test, have ended. */
export async function testServer(env, context) {
  const server = await startServer(env);
  if (context) context.after(server.stop);
  else after(server.stop);
  return server;
}

/** Polls until `look` gives something truthy, and returns that. */
export async function eventually(look, timeoutMs = 20_000) {
  for (const giveUpAt = Date.now() + timeoutMs; Date.now() < giveUpAt; await sleep(25)) {
    const seen = await look();
    if (seen) return seen;
  }
  throw new Error(`It never happened: ${look}`);
}
