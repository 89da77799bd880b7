import { randomUUID } from 'node:crypto';
import { mayAnswer, validateAnswer } from '../../../domain/questions.js';
import { insertOnce } from '../../database/insertOnce.js';
import { nowIso, paginate } from '../../database/queries.js';
import { assertValid, forbidden } from '../../http/errors.js';
import { idParams, listQuery, page } from '../../http/schemas.js';
import { notify } from '../notifications/notify.js';
import {
  addToAnswerCount,
  answersSeenBy,
  asAnswer,
  requireAnswer,
  requireQuestion,
} from './queries.js';
import { answer, answerBody, answerParams } from './schemas.js';

const writers = { roles: ['patient', 'doctor'] };

async function addAnswer(trx, user, question, { id = randomUUID(), body }) {
  const values = { id, questionId: question.id, authorId: user.id, body, createdAt: nowIso() };
  const fresh = { ...values, helpfulCount: 0, hidden: 0 };
  const { created } = await insertOnce(trx, 'answers', fresh, 'authorId');
  if (created) await addToAnswerCount(trx, question.id, 1);
  if (created && question.authorId !== user.id && !question.authorDeletedAt) {
    // The answer is not quoted, since it may be hidden later.
    await notify(trx, [question.authorId], {
      kind: 'answer',
      title: 'Your question has a new answer',
      body: question.title,
      link: `/questions/${question.id}`,
      refresh: ['questions'],
    });
  }
  return { created, saved: await requireAnswer(trx, user, question.id, id) };
}

/** Returns by how much the count moved, which is 0 for a repeat. */
async function setVote(trx, vote, helpful) {
  const statement = helpful
    ? trx
        .insertInto('helpfulVotes')
        .values(vote)
        .onConflict((clash) => clash.doNothing())
    : trx.deleteFrom('helpfulVotes').where((eb) => eb.and(vote));
  const { length } = await statement.returning('answerId').execute();
  return helpful ? length : -length;
}

export async function answerRoutes(app) {
  app.get(
    '/questions/:id/answers',
    {
      config: { roles: [...writers.roles, 'moderator'] },
      schema: { params: idParams, querystring: listQuery, response: { 200: page(answer) } },
    },
    async ({ user, params, query }) => {
      await requireQuestion(app.db, user, params.id);
      const answers = answersSeenBy(app.db, user, params.id);
      const found = await paginate(answers, query, ['answers.createdAt', 'answers.id'], 'asc');
      return { ...found, items: found.items.map(asAnswer) };
    },
  );

  app.post(
    '/questions/:id/answers',
    {
      config: writers,
      schema: { params: idParams, body: answerBody, response: { 200: answer, 201: answer } },
    },
    async ({ user, params, body }, reply) => {
      const question = await requireQuestion(app.db, user, params.id);
      if (question.hidden) throw forbidden('This question is hidden, so it takes no answers.');
      if (!mayAnswer(user.role, question.channel)) {
        throw forbidden('Only verified doctors can answer a question for specialists.');
      }
      assertValid(validateAnswer(body));
      const { created, saved } = await app.write((trx) => addAnswer(trx, user, question, body));
      return reply.code(created ? 201 : 200).send(saved);
    },
  );

  const vote =
    (helpful) =>
    ({ user, params: { id, answerId } }) =>
      app.write(async (trx) => {
        await requireQuestion(trx, user, id);
        const { authorId } = await requireAnswer(trx, user, id, answerId);
        if (authorId === user.id) throw forbidden('You cannot vote for your own answer.');
        const change = await setVote(trx, { userId: user.id, answerId }, helpful);
        await trx
          .updateTable('answers')
          .set((eb) => ({ helpfulCount: eb('helpfulCount', '+', change) }))
          .where('id', '=', answerId)
          .execute();
        return requireAnswer(trx, user, id, answerId);
      });

  const voteRoute = {
    config: writers,
    schema: { params: answerParams, response: { 200: answer } },
  };
  app.put('/questions/:id/answers/:answerId/helpful', voteRoute, vote(true));
  app.delete('/questions/:id/answers/:answerId/helpful', voteRoute, vote(false));
}
