import { z } from 'zod';
import { validateRecommendation } from '../../../domain/content.js';
import { DOCTOR_KINDS } from '../../../domain/contentKinds.js';
import { nowIso } from '../../database/queries.js';
import { assertValid, conflict, notFound } from '../../http/errors.js';
import { done, idParams, listQuery, page } from '../../http/schemas.js';
import { authorRoutes } from './authorRoutes.js';
import { loadItem, presentItem } from './cards.js';
import { countUnread, listContent } from './feed.js';
import { listLearners, recommend } from './learners.js';
import { markUnderstood, presentProgress, recordProgress } from './progress.js';
import {
  card,
  feedQuery,
  item,
  learners,
  progress,
  progressBody,
  recommendBody,
} from './schemas.js';
import { FILE_USES } from './store.js';
import { withVideoTicket } from './videos.js';
import { findHead, isPublic, maySee, MEMBERS, requireOwn, requireVisible } from './visibility.js';

const onItem = (roles, reply, schema) => ({
  config: { roles },
  schema: { params: idParams, response: { 200: reply }, ...schema },
});

export default async function content(app) {
  const { db } = app;
  authorRoutes(app);

  for (const type of FILE_USES) {
    app.media.allow(type, async (user, id) => {
      const head = await findHead(db, id);
      return Boolean(head) && maySee(user, head);
    });
  }
  app.bindings.onEnd((trx, { patientId }) =>
    trx.deleteFrom('contentRecommendations').where('userId', '=', patientId).execute(),
  );

  const withTickets = (user, cards) => cards.map((each) => withVideoTicket(app, user, each));
  const writeOnVisible = ({ user, params }, work) =>
    app.write(async (trx) => work(trx, await requireVisible(trx, user, params.id)));

  app.get(
    '/content',
    {
      config: { roles: MEMBERS },
      schema: { querystring: feedQuery, response: { 200: page(card) } },
    },
    async ({ user, query }) => {
      const { items, nextCursor } = await listContent(db, user, query);
      return { items: withTickets(user, items), nextCursor };
    },
  );

  app.get(
    '/content/unread',
    { config: { roles: ['patient'] }, schema: { response: { 200: z.object({ count: z.int() }) } } },
    async ({ user }) => ({ count: await countUnread(db, user) }),
  );

  app.get('/content/:id', onItem(MEMBERS, item), async ({ user, params }) => {
    const stored = await loadItem(db, params.id);
    if (!stored || !maySee(user, stored)) throw notFound();
    const shown = await presentItem(db, user, stored);
    return { ...withVideoTicket(app, user, shown), lessons: withTickets(user, shown.lessons) };
  });

  app.put('/content/:id/progress', onItem(MEMBERS, progress, { body: progressBody }), (request) =>
    writeOnVisible(request, async (trx, head) => {
      const row = await recordProgress(trx, request.user.id, head, request.body);
      return presentProgress(row, head.length);
    }),
  );

  app.put('/content/:id/understood', onItem(['patient'], progress), (request) =>
    writeOnVisible(request, async (trx, { id, length }) =>
      presentProgress(await markUnderstood(trx, request.user.id, id), length),
    ),
  );

  app.put('/content/:id/saved', onItem(MEMBERS, done), (request) =>
    writeOnVisible(request, (trx, { id }) =>
      trx
        .insertInto('contentSaves')
        .values({ userId: request.user.id, contentId: id, savedAt: nowIso() })
        .onConflict((clash) => clash.doNothing())
        .executeTakeFirst(),
    ),
  );

  app.delete('/content/:id/saved', onItem(MEMBERS, done), ({ user, params }) =>
    app.write((trx) =>
      trx
        .deleteFrom('contentSaves')
        .where((eb) => eb.and({ userId: user.id, contentId: params.id }))
        .executeTakeFirst(),
    ),
  );

  app.post(
    '/content/:id/recommendations',
    onItem(['doctor'], done, { body: recommendBody }),
    (request) =>
      writeOnVisible(request, async (trx, head) => {
        assertValid(validateRecommendation(request.body));
        if (!isPublic(head) || !DOCTOR_KINDS.includes(head.kind)) {
          throw conflict('Only a published article, video or course can be recommended.');
        }
        await recommend(trx, request.user.id, head, request.body);
        return {};
      }),
  );

  app.get(
    '/content/:id/learners',
    onItem(['doctor'], learners, { querystring: listQuery }),
    async ({ user, params, query }) =>
      listLearners(db, await requireOwn(db, user, params.id), query),
  );
}
