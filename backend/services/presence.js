import { randomUUID } from 'node:crypto';
import { inChunks, nowIso } from '../database/queries.js';

/** Tells the other server processes who has a socket here. A crashed one's rows run out. */
export function createPresence(app, socketsByUser, lifetimeMs) {
  const serverId = randomUUID();
  const { shared } = app.database;
  let last = Promise.resolve();

  async function store(trx, userIds) {
    const expiresAt = nowIso(lifetimeMs);
    const here = userIds.filter((userId) => socketsByUser.has(userId));
    const gone = userIds.filter((userId) => !socketsByUser.has(userId));
    if (gone.length > 0) {
      const ours = trx.deleteFrom('presence').where('serverId', '=', serverId);
      await ours.where('userId', 'in', gone).execute();
    }
    if (here.length === 0) return;
    await trx
      .insertInto('presence')
      .values(here.map((userId) => ({ userId, serverId, expiresAt })))
      .onConflict((clash) => clash.columns(['userId', 'serverId']).doUpdateSet({ expiresAt }))
      .execute();
  }

  app.jobs.every('forget stale presence', 3_600_000, () =>
    app.writeOne((trx) => trx.deleteFrom('presence').where('expiresAt', '<', nowIso()).execute()),
  );

  return {
    /** One after another, so that a quick reconnect cannot be overtaken by its own goodbye. */
    update(userIds) {
      for (const chunk of shared ? inChunks(userIds) : []) {
        last = last
          .then(() => app.writeOne((trx) => store(trx, chunk)))
          .catch((err) => app.log.error({ err }));
      }
      return last;
    },
    async isConnected(userId, executor = app.db) {
      if (socketsByUser.has(userId) || !shared) return socketsByUser.has(userId);
      const elsewhere = await executor
        .selectFrom('presence')
        .select('userId')
        .where('userId', '=', userId)
        .where('serverId', '!=', serverId)
        .where('expiresAt', '>', nowIso())
        .executeTakeFirst();
      return Boolean(elsewhere);
    },
  };
}
