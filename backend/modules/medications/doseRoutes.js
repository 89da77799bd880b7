import { randomUUID } from 'node:crypto';
import { addDays, dateInWords } from '../../../domain/calendar.js';
import { nowIso, paginate } from '../../database/queries.js';
import { lock } from '../../database/transaction.js';
import { invalid } from '../../http/errors.js';
import { done, page } from '../../http/schemas.js';
import { publish } from '../../services/liveFeed.js';
import { resolvePatientId } from '../doctors/recordAccess.js';
import { checkDosesSoon } from './doseChecks.js';
import { doseLogsSince, openMedication, patientWithClock } from './queries.js';
import { doseBody, doseLog, doseParams, dosesQuery } from './schemas.js';

const ONE_DOSE = '/doses/:medicationId/:date/:slot';
const patientsOnly = { roles: ['patient'] };
// The phone logs up to tomorrow, and may be a day ahead of the time zone that the profile holds.
const DAYS_OF_SLACK = 2;

const isDose = (params) => (eb) => eb.and(params);

export async function doseRoutes(app) {
  app.get(
    '/doses',
    {
      config: { roles: ['patient', 'doctor'] },
      schema: { querystring: dosesQuery, response: { 200: page(doseLog) } },
    },
    async ({ user, query }) => {
      const patientId = await resolvePatientId(app.db, user, query.patientId);
      const { today } = await patientWithClock(app.db, patientId);
      const logs = doseLogsSince(app.db, patientId, query.from ?? addDays(today, -DAYS_OF_SLACK));
      return paginate(logs, query, ['date', 'id']);
    },
  );

  const writeDose = ({ user, params }, work) =>
    app.write(async (trx) => {
      await lock(trx, user.id);
      const { patient } = await openMedication(trx, user, params.medicationId);
      publish(trx, [user.id], { type: 'changed', refresh: ['doses'] });
      return work(trx, patient);
    });

  // The slot need not be one of today's times: the order may have changed while this was queued.
  app.put(
    ONE_DOSE,
    {
      config: patientsOnly,
      schema: { params: doseParams, body: doseBody, response: { 200: doseLog } },
    },
    (request) =>
      writeDose(request, async (trx, { id: patientId, today, clock }) => {
        const { params, body } = request;
        if (params.date > addDays(today, DAYS_OF_SLACK)) {
          throw invalid({ date: `${dateInWords(params.date)} has not come yet.` });
        }
        const entry = { state: body.state, loggedAt: body.loggedAt ?? nowIso() };
        const scheduledAt = new Date(clock.instantOf(params.date, params.slot)).toISOString();
        await trx
          .insertInto('doseLogs')
          .values({ id: randomUUID(), patientId, ...params, scheduledAt, ...entry })
          // A dose that was taken stays taken, whatever a second device says.
          .onConflict((clash) =>
            clash
              .columns(['medicationId', 'date', 'slot'])
              .doUpdateSet(entry)
              .where('doseLogs.state', '!=', 'taken'),
          )
          .execute();
        return trx.selectFrom('doseLogs').selectAll().where(isDose(params)).executeTakeFirst();
      }),
  );

  app.delete(
    ONE_DOSE,
    { config: patientsOnly, schema: { params: doseParams, response: { 200: done } } },
    (request) =>
      writeDose(request, async (trx, patient) => {
        await trx.deleteFrom('doseLogs').where(isDose(request.params)).execute();
        await checkDosesSoon(trx, patient);
        return {};
      }),
  );
}
