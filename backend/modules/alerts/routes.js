import { z } from 'zod';
import { acknowledgement } from '../../../domain/alerts.js';
import { nowIso } from '../../database/queries.js';
import { lock } from '../../database/transaction.js';
import { conflict, notFound } from '../../http/errors.js';
import { idParams } from '../../http/schemas.js';
import { PRIORITY } from '../../services/messenger.js';
import { findPatient, findUser } from '../accounts/queries.js';
import { maySeeRecord } from '../doctors/recordAccess.js';
import { recordReach } from './attempts.js';
import { sendToDoctor, startMessages } from './messages.js';
import { described, listAlerts } from './queries.js';
import { acknowledgeBody, alert, alertPage, alertsQuery, presentAlert } from './schemas.js';
import { changeAlert, finishChanges } from './store.js';

const config = { roles: ['patient', 'doctor'] };
const TEST_MESSAGE = {
  subject: 'A test of your alert messages',
  text: 'This is the test that you asked for. Alert messages reach you here.',
};

// Years of old results make one note, which one tap puts away.
const markHistoryRead = (trx, { patientId, raisedAt }) =>
  trx
    .updateTable('alerts')
    .set({ patientAckAt: nowIso() })
    .where((eb) => eb.and({ patientId, history: 1 }))
    .where('patientAckAt', 'is', null)
    .where('raisedAt', '<=', raisedAt)
    .execute();

async function acknowledge(trx, user, id, { raisedAt, withEarlierHistory }) {
  const find = () => described(trx.selectFrom('alerts')).where('id', '=', id).executeTakeFirst();
  const found = await find();
  if (found) await lock(trx, found.patientId);
  const current = await find();
  if (!current || !(await maySeeRecord(trx, user, current.patientId))) throw notFound();
  if (raisedAt && raisedAt !== current.raisedAt) {
    throw conflict('This alert has just changed. Read it again first.');
  }
  const patient = await findPatient(trx, current.patientId);
  const who = { ...user, hasAdviser: Boolean(patient.adviserDoctorId) };
  await changeAlert(trx, current, acknowledgement(current, who, nowIso()));
  if (withEarlierHistory && user.role === 'patient') await markHistoryRead(trx, current);
  await finishChanges(trx, patient, []);
  return presentAlert(await find());
}

export default async function alerts(app) {
  startMessages(app);

  app.get(
    '/alerts',
    { config, schema: { querystring: alertsQuery, response: { 200: alertPage } } },
    ({ user, query }) => listAlerts(app.db, user, query),
  );

  app.post(
    '/alerts/:id/acknowledge',
    { config, schema: { params: idParams, body: acknowledgeBody, response: { 200: alert } } },
    ({ user, params, body }) => app.write((trx) => acknowledge(trx, user, params.id, body ?? {})),
  );

  app.post(
    '/alerts/test-message',
    {
      config: { roles: ['doctor'], rateLimit: { max: 10, timeWindow: '1 hour' } },
      schema: { response: { 200: z.object({ sent: z.boolean() }) } },
    },
    async ({ user }) => {
      const doctor = await findUser(app.db, user.id);
      const outcome = await sendToDoctor(app, doctor, TEST_MESSAGE, PRIORITY.someoneWaits);
      await app.write((trx) => recordReach(app, trx, user.id, outcome));
      return { sent: outcome === 'sent' };
    },
  );
}
