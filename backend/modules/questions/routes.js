import { randomUUID } from 'node:crypto';
import { QUESTIONS_PER_HOUR, validateQuestion } from '../../../domain/questions.js';
import { assertUnderHourlyLimit } from '../../database/hourlyLimit.js';
import { insertOnce } from '../../database/insertOnce.js';
import { nowIso, paginate } from '../../database/queries.js';
import { lock } from '../../database/transaction.js';
import { assertValid } from '../../http/errors.js';
import { idParams, page } from '../../http/schemas.js';
import { attachFiles, IMAGE_TYPES } from '../files/attachments.js';
import { answerRoutes } from './answerRoutes.js';
import { findQuestion, questionsSeenBy, requireQuestion, withImages } from './queries.js';
import { question, questionBody, questionsQuery } from './schemas.js';

const members = { roles: ['patient', 'doctor', 'moderator'] };

async function ask(trx, authorId, { id = randomUUID(), imageKeys, ...fields }) {
  await lock(trx, authorId);
  const values = { ...fields, id, authorId, answerCount: 0, hidden: 0, createdAt: nowIso() };
  const { created } = await insertOnce(trx, 'questions', values, 'authorId');
  if (created) {
    const { channel } = fields;
    await assertUnderHourlyLimit(
      trx,
      'questions',
      { id, authorId, channel },
      QUESTIONS_PER_HOUR[channel],
    );
    const files = { keys: imageKeys, field: 'imageKeys', accept: IMAGE_TYPES };
    await attachFiles(trx, { type: 'question', id, ownerId: authorId, ...files });
  }
  return { id, created };
}

export default async function questions(app) {
  await app.register(answerRoutes);

  app.media.allow(
    'question',
    async (user, id) =>
      members.roles.includes(user.role) && Boolean(await findQuestion(app.db, user, id)),
  );

  const load = async (user, id) =>
    (await withImages(app.db, [await requireQuestion(app.db, user, id)]))[0];

  app.post(
    '/questions',
    {
      config: { roles: ['patient'] },
      schema: { body: questionBody, response: { 200: question, 201: question } },
    },
    async ({ user, body }, reply) => {
      assertValid(validateQuestion(body));
      const { id, created } = await app.write((trx) => ask(trx, user.id, body));
      reply.code(created ? 201 : 200);
      return load(user, id);
    },
  );

  app.get(
    '/questions',
    { config: members, schema: { querystring: questionsQuery, response: { 200: page(question) } } },
    async ({ user, query }) => {
      const matching = questionsSeenBy(app.db, user)
        .where('channel', '=', query.channel)
        .where(...(query.mine ? ['authorId', '=', user.id] : ['hidden', '=', 0]))
        .$if(query.unanswered === true, (all) => all.where('answerCount', '=', 0));
      const found = await paginate(matching, query, ['questions.createdAt', 'questions.id']);
      return { ...found, items: await withImages(app.db, found.items) };
    },
  );

  app.get(
    '/questions/:id',
    { config: members, schema: { params: idParams, response: { 200: question } } },
    ({ user, params }) => load(user, params.id),
  );
}
