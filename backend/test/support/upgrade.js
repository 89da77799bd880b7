import { rmSync } from 'node:fs';
import { freshDatabase } from '../../../testing/database.js';
import { startServer } from '../../../testing/localServer.js';
import { tempFolder } from '../../../testing/serverProcess.js';

/**
 * Fills a database through a server, takes one migration back with `undo(trx)`, and starts a new
 * server on it. Gives that server and what `fill` returned.
 */
export async function upgradedServer(context, migration, { fill, undo }) {
  const database = await freshDatabase();
  const env = { DATABASE_URL: database.url, DATA_DIR: tempFolder() };
  let server = await startServer(env);
  context.after(async () => {
    await server.stop();
    await database.drop();
    rmSync(env.DATA_DIR, { recursive: true });
  });
  const filled = await fill(server);
  await server.app.write(async (trx) => {
    await undo(trx);
    await trx.deleteFrom('kysely_migration').where('name', '=', migration).execute();
  });
  await server.stop();
  server = await startServer(env);
  return { ...server, filled };
}
