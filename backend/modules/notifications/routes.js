import { z } from 'zod';
import { nowIso, paginate } from '../../database/queries.js';
import { notFound } from '../../http/errors.js';
import { done, idParams, listQuery, optionalText, page } from '../../http/schemas.js';
import { publish } from '../../services/liveFeed.js';

const MOST_COUNTED = 100;

const notification = z.object({
  id: z.string(),
  kind: z.string(),
  title: z.string(),
  body: z.string(),
  link: optionalText,
  createdAt: z.string(),
  readAt: optionalText,
});
const inbox = page(notification).extend({ unread: z.number() });

export default async function notifications(app) {
  app.get(
    '/notifications',
    { schema: { querystring: listQuery, response: { 200: inbox } } },
    async ({ user, query }) => {
      const mine = app.db.selectFrom('notifications').where('userId', '=', user.id);
      // Counting stops early, so that a long-ignored inbox stays quick.
      const unreadRows = mine.select('userId').where('readAt', 'is', null).limit(MOST_COUNTED);
      const { unread } = await app.db
        .selectFrom(unreadRows.as('unreadRows'))
        .select(({ fn }) => fn.countAll().as('unread'))
        .executeTakeFirst();
      return { ...(await paginate(mine.selectAll(), query, ['createdAt', 'id'])), unread };
    },
  );

  const markRead = (userId, condition) =>
    app.write(async (trx) => {
      const { numUpdatedRows } = await trx
        .updateTable('notifications')
        .set(({ fn, val }) => ({ readAt: fn.coalesce('readAt', val(nowIso())) }))
        .where('userId', '=', userId)
        .where(...condition)
        .executeTakeFirst();
      if (numUpdatedRows > 0)
        publish(trx, [userId], { type: 'changed', refresh: ['notifications'] });
      return numUpdatedRows > 0;
    });

  app.post('/notifications/read', { schema: { response: { 200: done } } }, async ({ user }) => {
    await markRead(user.id, ['readAt', 'is', null]);
    return {};
  });

  app.post(
    '/notifications/:id/read',
    { schema: { params: idParams, response: { 200: done } } },
    async ({ user, params }) => {
      if (!(await markRead(user.id, ['id', '=', params.id]))) throw notFound();
      return {};
    },
  );
}
