// A socket cannot wake a closed app, so an adviser who is away or silent gets a mail or SMS.
// Each message is a row, which is deleted once the relay has taken it.
import { nowIso } from '../../database/queries.js';
import { afterCommit } from '../../database/transaction.js';
import { findUser } from '../accounts/queries.js';
import { planMessages } from './messagePlan.js';

export const ESCALATION_JOB = 'alertMessages';
const PERIOD_MS = 10_000;
const LONGEST_RETRY_MS = 5 * 60_000;
const SENT_AT_ONCE = 10;

const AWAY = {
  subject: 'A patient has a critical result',
  text: 'One of your patients has a critical result. Open the app to see it.',
};
const WORDING = {
  away: AWAY,
  awayAfterAll: AWAY,
  reminder: {
    subject: 'Reminder: a critical result is waiting',
    text: 'Reminder: a patient has a critical result that you have not acknowledged. Open the app to see it.',
  },
};

/** The job's next turn is soon enough, unless the adviser is away. */
export const escalateAtOnceIfAway = (app, trx, doctorId) =>
  afterCommit(trx, async () => {
    if (!(await app.live.isConnected(doctorId))) await app.jobs.run(ESCALATION_JOB);
  });

const isStillWaiting = (db, { patientId, doctorId, batchId }) =>
  db
    .selectFrom('alerts')
    .select('id')
    .where((eb) => eb.and({ patientId, batchId, adviserDoctorId: doctorId }))
    .where((eb) => eb.and({ state: 'open', pastResult: 0 }))
    .limit(1)
    .executeTakeFirst();

async function sendIfWaiting({ db, live, messenger, settings, log }, message) {
  if (!(await isStillWaiting(db, message))) return;
  if (message.kind === 'awayAfterAll' && (await live.isConnected(message.doctorId))) return;
  const { email, phone } = await findUser(db, message.doctorId);
  if (!messenger.canReach(email ?? phone)) {
    return log.error('An adviser was not sent an alert: no relay is set for their address.');
  }
  const { subject, text } = WORDING[message.kind];
  const link = settings.publicUrl ? ` ${settings.publicUrl}/app/alerts` : '';
  await messenger.send(email ?? phone, { subject, text: text + link });
}

async function deliver(app, message) {
  const { batchId, kind, failures } = message;
  const thisRow = (eb) => eb.and({ batchId, kind });
  try {
    await sendIfWaiting(app, message);
  } catch (err) {
    app.log.warn({ err }, 'An alert message was not sent. It will be tried again.');
    const dueAt = nowIso(Math.min(2 ** failures * 1000, LONGEST_RETRY_MS));
    const retry = { dueAt, failures: failures + 1 };
    return app.writeOne((trx) =>
      trx.updateTable('alertMessages').set(retry).where(thisRow).execute(),
    );
  }
  await app.writeOne((trx) => trx.deleteFrom('alertMessages').where(thisRow).execute());
}

export function startEscalation(app) {
  app.jobs.every(ESCALATION_JOB, PERIOD_MS, async ({ signal }) => {
    await planMessages(app);
    const due = app.db
      .selectFrom('alertMessages')
      .selectAll()
      .where('dueAt', '<=', nowIso())
      .orderBy('dueAt')
      .limit(SENT_AT_ONCE);
    let messages;
    do {
      messages = await due.execute();
      await Promise.all(messages.map((message) => deliver(app, message)));
    } while (messages.length === SENT_AT_ONCE && !signal.aborted);
  });
}
