import { validateReport } from '../../../domain/moderation.js';
import { assertValid } from '../../http/errors.js';
import { done, page } from '../../http/schemas.js';
import { publish } from '../../services/liveFeed.js';
import { moderatorIds } from '../accounts/queries.js';
import { listReportedPosts } from './queue.js';
import { decide, fileReport, MODERATED_READS } from './reports.js';
import { decisionBody, report, reportBody, reportedPost, reportsQuery } from './schemas.js';

const moderators = { roles: ['moderator'] };

export default async function moderation(app) {
  const writeAndTellModerators = (work) =>
    app.write(async (trx) => {
      const changed = { type: 'changed', refresh: MODERATED_READS };
      publish(trx, await moderatorIds(trx, app.settings), changed);
      return work(trx);
    });

  app.post(
    '/reports',
    {
      config: { roles: ['patient', 'doctor'] },
      schema: { body: reportBody, response: { 200: report, 201: report } },
    },
    async ({ user, body }, reply) => {
      assertValid(validateReport(body));
      const { created, saved } = await writeAndTellModerators((trx) =>
        fileReport(trx, user.id, body),
      );
      return reply.code(created ? 201 : 200).send(saved);
    },
  );

  app.get(
    '/reports',
    {
      config: moderators,
      schema: { querystring: reportsQuery, response: { 200: page(reportedPost) } },
    },
    ({ query }) => listReportedPosts(app.db, query),
  );

  app.post(
    '/reports/decisions',
    { config: moderators, schema: { body: decisionBody, response: { 200: done } } },
    async ({ user, body }) => {
      await writeAndTellModerators((trx) => decide(trx, user.id, body));
      return {};
    },
  );
}
