import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { latestToday } from '../../../domain/calendar.js';
import { HISTORY_KINDS, HISTORY_LIMITS, validateHistoryEvent } from '../../../domain/history.js';
import { insertOnce } from '../../database/insertOnce.js';
import { paginate } from '../../database/queries.js';
import { assertValid, notFound } from '../../http/errors.js';
import {
  date,
  done,
  id,
  idParams,
  listQuery,
  optionalText,
  page,
  text,
} from '../../http/schemas.js';
import { publish } from '../../services/liveFeed.js';
import { resolvePatientId } from '../doctors/recordAccess.js';

const fields = z.object({
  kind: z.enum(HISTORY_KINDS.map(({ value }) => value)),
  date,
  title: text(HISTORY_LIMITS.title),
  notes: text(HISTORY_LIMITS.notes).nullish(),
});
const event = z.object({
  id: z.string(),
  patientId: z.string(),
  kind: z.string(),
  date: z.string(),
  title: z.string(),
  notes: optionalText,
});
const config = { roles: ['patient'] };

function checked(values) {
  assertValid(validateHistoryEvent(values, latestToday(Date.now())));
  return { ...values, notes: values.notes || null };
}

/** Undefined when there is no such event; someone else's is refused. */
async function findOwn(trx, user, eventId) {
  const events = trx.selectFrom('historyEvents').selectAll();
  const row = await events.where('id', '=', eventId).executeTakeFirst();
  if (row && row.patientId !== user.id) throw notFound();
  return row;
}

export default async function history(app) {
  const write = (user, work) =>
    app.write((trx) => {
      publish(trx, [user.id, user.adviserId], { type: 'changed', refresh: ['history'] });
      return work(trx);
    });

  app.get(
    '/history',
    {
      config: { roles: ['patient', 'doctor'] },
      schema: {
        querystring: listQuery.extend({ patientId: id.optional() }),
        response: { 200: page(event) },
      },
    },
    async ({ user, query }) => {
      const patientId = await resolvePatientId(app.db, user, query.patientId);
      const events = app.db.selectFrom('historyEvents').selectAll();
      return paginate(events.where('patientId', '=', patientId), query, ['date', 'id']);
    },
  );

  app.post(
    '/history',
    {
      config,
      schema: { body: fields.extend({ id: id.optional() }), response: { 200: event, 201: event } },
    },
    async ({ user, body }, reply) => {
      const values = checked({ ...body, id: body.id ?? randomUUID(), patientId: user.id });
      const { created, row } = await write(user, (trx) =>
        insertOnce(trx, 'historyEvents', values, 'patientId'),
      );
      return reply.code(created ? 201 : 200).send(row);
    },
  );

  app.patch(
    '/history/:id',
    { config, schema: { params: idParams, body: fields.partial(), response: { 200: event } } },
    ({ user, params, body }) =>
      write(user, async (trx) => {
        const stored = await findOwn(trx, user, params.id);
        if (!stored) throw notFound();
        const values = checked({ ...stored, ...body });
        await trx.updateTable('historyEvents').set(values).where('id', '=', params.id).execute();
        return values;
      }),
  );

  // Deleting twice succeeds, because the outbox repeats a call whose reply was lost.
  app.delete(
    '/history/:id',
    { config, schema: { params: idParams, response: { 200: done } } },
    ({ user, params }) =>
      write(user, async (trx) => {
        if (await findOwn(trx, user, params.id)) {
          await trx.deleteFrom('historyEvents').where('id', '=', params.id).execute();
        }
        return {};
      }),
  );
}
