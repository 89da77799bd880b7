// An alert names the notification that told of it, and a notification's words follow from its alerts.
import { randomUUID } from 'node:crypto';
import { isWithdrawn, needsEmergencyCare, rankOf } from '../../../domain/alerts.js';
import { counted } from '../../../domain/alertWords.js';
import { HOUR_MS } from '../../../domain/calendar.js';
import { nowIso } from '../../database/queries.js';
import { publish } from '../../services/liveFeed.js';
import { notify } from '../notifications/notify.js';
import { alert as alertSchema, presentAlert } from './schemas.js';
import { ALERT_READS, alertsOf, changeAlert } from './store.js';

const MOST_NAMED = 10;
export const HISTORY_KIND = 'oldResults';

const byUrgency = (alerts) => alerts.toSorted((a, b) => rankOf(b) - rankOf(a));

function lineOf(alert) {
  const { summary } = presentAlert(alert);
  if (alert.sourceDeleted) return `${summary} (reading deleted)`;
  if (!alert.valueCorrected) return summary;
  const isSameValue = alert.correctedValue === alert.valueText;
  return `${summary} (${isSameValue ? 'no longer critical' : `value corrected to ${alert.correctedValue}`})`;
}

function listOf(alerts) {
  const lines = byUrgency(alerts).slice(0, MOST_NAMED).map(lineOf);
  const rest = alerts.length - lines.length;
  return [...lines, ...(rest > 0 ? [`and ${rest} more`] : [])].join('; ');
}

/** Titles may show on a lock screen, so only `body` has values. */
function wordingOf(alerts) {
  const standing = byUrgency(alerts.filter((alert) => !isWithdrawn(alert)));
  const [top] = standing;
  if (!top) {
    const title = 'A critical result was corrected or deleted';
    return { forDoctor: title, forPatient: title, body: listOf(alerts) };
  }
  if (top.history) {
    return {
      forDoctor: 'A patient entered old results',
      forPatient: 'About your old results',
      body: `${counted(standing.length, 'result')} ${standing.length === 1 ? 'was' : 'were'} critical at the time.`,
    };
  }
  const result = top.pastResult ? 'past result' : 'result';
  return {
    forDoctor: `A patient has a critical ${result}${needsEmergencyCare(top) ? ' (emergency)' : ''}`,
    forPatient: `Critical ${result}. Seek care promptly`,
    body: listOf(alerts),
  };
}

function sidesOf(patient, alerts) {
  const { forDoctor, forPatient, body } = wordingOf(alerts);
  const { id, adviserDoctorId, displayName } = patient;
  const sides = [
    { userId: adviserDoctorId, title: forDoctor, body: `${displayName}: ${body}`, about: id },
    { userId: id, title: forPatient, body },
  ];
  return sides.filter(({ userId }) => userId);
}

async function tell(trx, patient, alerts, sides) {
  const [top] = byUrgency(alerts);
  const alert = alertSchema.parse(presentAlert({ ...top, patientName: patient.displayName }));
  const shared = { id: top.notificationId, link: '/alerts', refresh: ALERT_READS };
  const kind = top.history
    ? { kind: HISTORY_KIND }
    : { kind: 'alert', frame: { type: 'alert', alert } };
  for (const { userId, ...words } of sides)
    await notify(trx, [userId], { ...shared, ...kind, ...words });
}

/** `alerts` share a `notificationId`. */
export const tellAdviser = (trx, patient, alerts) =>
  tell(trx, patient, alerts, sidesOf(patient, alerts).slice(0, 1));

const tellBoth = (trx, patient, alerts) => tell(trx, patient, alerts, sidesOf(patient, alerts));

/** Brings a stored notification up to date without ringing again. With no alert left, it goes. */
async function restate(trx, patient, id, columns) {
  const alerts = await alertsOf(trx, patient.id).where('notificationId', '=', id).execute();
  for (const { userId, title, body } of sidesOf(patient, alerts)) {
    const change =
      alerts.length > 0
        ? trx.updateTable('notifications').set({ title, body, ...columns })
        : trx.deleteFrom('notifications');
    await change.where((eb) => eb.and({ userId, id })).execute();
    publish(trx, [userId], { type: 'changed', refresh: ['notifications'] });
  }
}

/** History shares one notification an hour, whose count grows. */
async function announceHistory(trx, patient, alerts) {
  const recent = await trx
    .selectFrom('notifications')
    .select('id')
    .where((eb) => eb.and({ userId: patient.id, kind: HISTORY_KIND }))
    .where('createdAt', '>', nowIso(-HOUR_MS))
    .executeTakeFirst();
  const notificationId = recent?.id ?? randomUUID();
  const counting = [];
  for (const alert of alerts) counting.push(await changeAlert(trx, alert, { notificationId }));
  if (recent) await restate(trx, patient, notificationId, { readAt: null });
  else await tellBoth(trx, patient, counting);
}

// A doctor who has closed an alert would otherwise go on believing it.
const tellOfWithdrawal = (trx, patient, alerts) =>
  notify(trx, [patient.adviserDoctorId], {
    kind: 'alert',
    title: 'A result that you acknowledged was corrected or deleted',
    body: `${patient.displayName}: ${listOf(alerts)}`,
    link: '/alerts',
    about: patient.id,
  });

/** `changes` are one write's, each `{before, alert}`. Those that it raised hold `raisedId`. */
export async function announceChanges(trx, patient, changes, raisedId) {
  const chosen = (test) => changes.filter(test).map(({ alert }) => alert);
  const isRaised = (alert) => alert.notificationId === raisedId;

  const raised = chosen(({ alert }) => isRaised(alert) && !alert.history);
  if (raised.length > 0) await tellBoth(trx, patient, raised);

  const history = chosen(
    ({ before, alert }) =>
      alert.history && !isWithdrawn(alert) && (isRaised(alert) || before.state === 'open'),
  );
  if (history.length > 0) await announceHistory(trx, patient, history);

  const withdrawn = chosen(({ alert }) => isWithdrawn(alert));
  const outdated = [...withdrawn, ...history.filter((alert) => !isRaised(alert))];
  for (const id of new Set(outdated.map((alert) => alert.notificationId)))
    await restate(trx, patient, id);

  const believed = chosen(
    ({ before, alert }) =>
      isWithdrawn(alert) && !isWithdrawn(before) && alert.doctorAckBy === patient.adviserDoctorId,
  );
  if (believed.length > 0) await tellOfWithdrawal(trx, patient, believed);
}
