// A socket cannot wake a closed app, and an open one does not mean that anyone is looking, so the
// adviser is sent mail or SMS. No doctor's message waits for another's.
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { dueMessage, FIRST_STEP, mayMessage } from '../../../domain/alertMessages.js';
import { nowIso } from '../../database/queries.js';
import { PRIORITY } from '../../services/messenger.js';
import { recordAttempt, waitingAlerts } from './attempts.js';
import { MESSAGE_OWED } from './store.js';

export const MESSAGES_JOB = 'alertMessages';
const PERIOD_MS = 5000;
const LOOK_AGAIN_MS = 250;
const RECORD_AGAIN_MS = 1000;

function doctorsOwed(db) {
  const bringsEmergency = sql`case when "messageStep" = ${FIRST_STEP} then emergency else 0 end`;
  const owed = db
    .selectFrom('alerts')
    .select((eb) => ['adviserDoctorId', eb.fn.max(bringsEmergency).as('urgent')])
    .where('messageDueAt', '<=', nowIso())
    .groupBy('adviserDoctorId');
  return db
    .selectFrom(owed.as('owed'))
    .innerJoin('doctorProfiles', 'userId', 'adviserDoctorId')
    .innerJoin('users', 'users.id', 'adviserDoctorId')
    .select(['users.id', 'email', 'phone', 'urgent', 'quietUntil', 'emergencyQuietUntil'])
    .orderBy('urgent', 'desc')
    .execute();
}

/** Gives 'sent', or the relay's `outcome`. It never rejects. */
export async function sendToDoctor(app, { email, phone }, { subject, text }, priority) {
  const link = app.settings.publicUrl ? ` ${app.settings.publicUrl}/app/alerts` : '';
  try {
    await app.messenger.send(email ?? phone, { subject, text: text + link }, priority);
    return 'sent';
  } catch (err) {
    app.log.warn({ err }, 'A message to a doctor was not delivered.');
    return err.outcome ?? 'failed';
  }
}

async function deliver(app, doctor, message, signal) {
  const priority = message.urgent ? PRIORITY.emergency : PRIORITY.ordinary;
  const outcome = await sendToDoctor(app, doctor, message, priority);
  // Left unrecorded, as on a full disk, the message would go again and again.
  do {
    try {
      return await app.write((trx) => recordAttempt(app, trx, doctor.id, message, outcome));
    } catch (err) {
      app.log.error({ err }, 'A message to a doctor could not be recorded.');
      await sleep(RECORD_AGAIN_MS);
    }
  } while (!signal.aborted);
}

async function startDueMessages(app, underWay, signal) {
  // Taken before the reads, which may not show what a delivery has recorded meanwhile.
  const busy = [...underWay];
  const isHeldUp = (doctorId, urgent) =>
    busy.some((each) => each.doctorId === doctorId && (each.urgent || !urgent));

  for (const doctor of await doctorsOwed(app.db)) {
    const mayGo = (urgent) =>
      !isHeldUp(doctor.id, urgent) && mayMessage(doctor, urgent, Date.now());
    if (!mayGo(doctor.urgent)) continue;
    const message = dueMessage(await waitingAlerts(app.db, doctor.id), Date.now());
    if (!message || !mayGo(message.urgent)) continue;
    const delivery = { doctorId: doctor.id, urgent: message.urgent };
    delivery.done = deliver(app, doctor, message, signal).then(() => underWay.delete(delivery));
    underWay.add(delivery);
  }
}

export function startMessages(app) {
  // A run lasts while any message is under way, which keeps other processes from sending it too.
  app.jobs.every(MESSAGES_JOB, PERIOD_MS, async ({ signal }) => {
    const underWay = new Set();
    const allDone = () => Promise.all([...underWay].map(({ done }) => done));
    do {
      await startDueMessages(app, underWay, signal).catch((err) => app.log.error({ err }));
      await Promise.race([allDone(), sleep(LOOK_AGAIN_MS)]);
    } while (underWay.size > 0 && !signal.aborted);
    await allDone();
  });
  app.database.events.on(MESSAGE_OWED, () => app.jobs.run(MESSAGES_JOB));
}
