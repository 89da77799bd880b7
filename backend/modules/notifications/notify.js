import { randomUUID } from 'node:crypto';
import { inChunks, nowIso } from '../../database/queries.js';
import { publish } from '../../services/liveFeed.js';

/**
 * Stores a notification for each user and pushes it after the commit. `title` may show on a lock
 * screen. `about` is the person whom `body` names, so that it can be erased with their access.
 */
export async function notify(trx, userIds, wording) {
  // Everyone gets the same id, so one frame serves them all.
  const { id = randomUUID(), kind, title, body = '', link = null } = wording;
  const { about = null, refresh = [], frame } = wording;
  const notification = { id, kind, title, body, link, createdAt: nowIso() };
  const recipients = [...new Set(userIds)].filter(Boolean);
  publish(trx, recipients, {
    type: 'notification',
    ...frame,
    notification: { ...notification, readAt: null },
    refresh: ['notifications', ...refresh],
  });
  for (const chunk of inChunks(recipients)) {
    const rows = chunk.map((userId) => ({ userId, aboutUserId: about, ...notification }));
    await trx.insertInto('notifications').values(rows).execute();
  }
}
