import { validateConsultation } from '../../../domain/consultations.js';
import { paginate } from '../../database/queries.js';
import { assertValid } from '../../http/errors.js';
import { idParams, listQuery, page } from '../../http/schemas.js';
import { FILE_USE as LAB_REPORT_FILES } from '../labs/reports.js';
import {
  consultationsOf,
  findConsultation,
  findConsultationLinking,
  loadConsultation,
  requireConsultation,
} from './queries.js';
import { requestConsultation } from './requests.js';
import {
  consultation,
  consultationsQuery,
  message,
  requestBody,
  sendFrame,
  summary,
} from './schemas.js';
import { closeConsultation, listMessages, sendMessage } from './thread.js';

const config = { roles: ['patient', 'doctor'] };
const oneConsultation = { config, schema: { params: idParams, response: { 200: consultation } } };

export default async function consultations(app) {
  app.live.onFrame('send', sendFrame, (user, frame) =>
    app.write((trx) => sendMessage(trx, user, frame)),
  );

  const takesPart = async (user, id) => Boolean(await findConsultation(app.db, user, id));
  app.media.allow('consultation', takesPart);
  app.media.allow(LAB_REPORT_FILES, async (user, id) =>
    Boolean(await findConsultationLinking(app.db, user, id)),
  );
  app.media.allow('message', async (user, id) => {
    const { consultationId } = await app.db
      .selectFrom('messages')
      .select('consultationId')
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    return takesPart(user, consultationId);
  });

  app.post(
    '/consultations',
    {
      config: { roles: ['patient'] },
      schema: { body: requestBody, response: { 200: consultation, 201: consultation } },
    },
    async ({ user, body }, reply) => {
      assertValid(validateConsultation(body));
      const { id, created } = await app.write((trx) => requestConsultation(trx, user, body));
      reply.code(created ? 201 : 200);
      return loadConsultation(app.db, user, id);
    },
  );

  app.get(
    '/consultations',
    { config, schema: { querystring: consultationsQuery, response: { 200: page(summary) } } },
    ({ user, query }) => {
      const matching = consultationsOf(app.db, user).$if(Boolean(query.state), (all) =>
        all.where('state', '=', query.state),
      );
      return paginate(matching, query, ['consultations.updatedAt', 'consultations.id']);
    },
  );

  app.get('/consultations/:id', oneConsultation, ({ user, params }) =>
    loadConsultation(app.db, user, params.id),
  );

  app.post('/consultations/:id/close', oneConsultation, async ({ user, params }) => {
    await app.write((trx) => closeConsultation(trx, user, params.id));
    return loadConsultation(app.db, user, params.id);
  });

  app.get(
    '/consultations/:id/messages',
    {
      config,
      schema: { params: idParams, querystring: listQuery, response: { 200: page(message) } },
    },
    async ({ user, params, query }) =>
      listMessages(app.db, await requireConsultation(app.db, user, params.id), query),
  );
}
