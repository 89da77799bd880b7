// What an attempt to message a doctor leaves behind: on their profile, and on the alerts.
import { nextMessage, quietAfter } from '../../../domain/alertMessages.js';
import { inChunks, nowIso } from '../../database/queries.js';
import { lock } from '../../database/transaction.js';
import { publish } from '../../services/liveFeed.js';
import { findDoctorProfile, findUser, moderatorIds } from '../accounts/queries.js';
import { notify } from '../notifications/notify.js';

// A relay's passing fault is shown at once, but rings nobody until it has lasted.
const LASTING_FAILURES = 3;

export const waitingAlerts = (db, doctorId) =>
  db
    .selectFrom('alerts')
    .select(['id', 'patientId', 'raisedAt', 'emergency', 'routineHaemodialysis'])
    .select(['messageStep', 'messageDueAt', 'messagedAt'])
    .where('adviserDoctorId', '=', doctorId)
    .where('priority', '>', 0)
    .where('messageDueAt', 'is not', null)
    .execute();

const patientsOf = (alerts) => [...new Set(alerts.map(({ patientId }) => patientId))].sort();

const updateProfile = (trx, doctorId, columns) =>
  trx.updateTable('doctorProfiles').set(columns).where('userId', '=', doctorId).execute();

async function updateAlerts(trx, alerts, columns) {
  for (const ids of inChunks(alerts.map(({ id }) => id)))
    await trx.updateTable('alerts').set(columns).where('id', 'in', ids).execute();
}

async function tellOfLastingFailure(trx, doctorId, moderators) {
  const { displayName } = await findUser(trx, doctorId);
  await notify(trx, [doctorId], {
    kind: 'unreachable',
    title: 'Alert messages are not reaching you',
    body: 'Your patients are being told to call the clinic.',
    link: '/patients',
  });
  await notify(trx, moderators, {
    kind: 'verification',
    title: 'A doctor cannot be reached',
    body: `Alert messages to ${displayName} are not being delivered.`,
    link: '/verifications',
    about: doctorId,
  });
}

/** Notes whether the doctor was reached. Gives the failures in a row. */
export async function recordReach(app, trx, doctorId, outcome) {
  await lock(trx, doctorId);
  const before = await findDoctorProfile(trx, doctorId);
  // The account was deleted meanwhile, or all is as it was.
  if (!before || (outcome === 'sent' && !before.unreachableSince)) return 0;
  const fewest = outcome === 'failed' ? 1 : LASTING_FAILURES;
  const failures = outcome === 'sent' ? 0 : Math.max(before.messageFailures + 1, fewest);
  await updateProfile(trx, doctorId, {
    messageFailures: failures,
    unreachableSince: failures > 0 ? (before.unreachableSince ?? nowIso()) : null,
    ...(failures === 0 && { quietUntil: null, emergencyQuietUntil: null }),
  });

  const moderators = await moderatorIds(trx, app.settings);
  const patients = patientsOf(await waitingAlerts(trx, doctorId));
  const refresh = ['me', 'moderation', 'alerts'];
  publish(trx, [doctorId, ...moderators, ...patients], { type: 'changed', refresh });
  if (failures >= LASTING_FAILURES && before.messageFailures < LASTING_FAILURES)
    await tellOfLastingFailure(trx, doctorId, moderators);
  return failures;
}

/** After a failure that may pass, the message stays owed. Otherwise the next reminder is the retry. */
export async function recordAttempt(app, trx, doctorId, { told, due, urgent }, outcome) {
  const failures = await recordReach(app, trx, doctorId, outcome);
  await updateProfile(trx, doctorId, quietAfter({ outcome, urgent, failures }, Date.now()));
  if (outcome === 'failed') return;

  for (const patientId of patientsOf(told)) await lock(trx, patientId);
  const current = new Map((await waitingAlerts(trx, doctorId)).map((alert) => [alert.id, alert]));
  // One that was raised again while the message was on its way is owed another.
  const isAsTold = ({ id, raisedAt }) => current.get(id)?.raisedAt === raisedAt;

  const moving = due.filter(isAsTold);
  for (const step of new Set(moving.map(({ messageStep }) => messageStep))) {
    const atStep = moving.filter(({ messageStep }) => messageStep === step);
    await updateAlerts(trx, atStep, nextMessage(step, Date.now()));
  }
  if (outcome !== 'sent') return;
  const firstHeard = told.filter((alert) => isAsTold(alert) && !alert.messagedAt);
  await updateAlerts(trx, firstHeard, { messagedAt: nowIso() });
  publish(trx, patientsOf(firstHeard), { type: 'changed', refresh: ['alerts'] });
}
