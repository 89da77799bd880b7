import { randomUUID } from 'node:crypto';
import { addRows } from '../../database/inserts.js';
import { nowIso } from '../../database/queries.js';
import { publish } from '../../services/liveFeed.js';

/**
 * Stores a notification for each user and pushes it after the commit. `title` may show on a lock
 * screen. `about` is the person whom `body` names, so that it can be erased with their access.
 */
export const notify = (trx, userIds, options) => notifyEach(trx, [{ ...options, userIds }]);

/** The same for several differently worded notifications, each with its `userIds`, in one insert. */
export async function notifyEach(trx, wordings) {
  const rows = wordings.flatMap((wording) => {
    const { kind, title, body = '', link = null, about = null, refresh = [], frame } = wording;
    const recipients = [...new Set(wording.userIds)].filter(Boolean);
    // Everyone gets the same id, so one frame serves them all.
    const notification = { id: randomUUID(), kind, title, body, link, createdAt: nowIso() };
    publish(trx, recipients, {
      type: 'notification',
      ...frame,
      notification: { ...notification, readAt: null },
      refresh: ['notifications', ...refresh],
    });
    return recipients.map((userId) => ({ userId, aboutUserId: about, ...notification }));
  });
  await addRows(trx, 'notifications', rows);
}
