// await reconcileAlerts(trx, patient, findings)
//
// Call it once inside the `app.write` that saves, edits or deletes values, after they are written,
// with a finding for each value that was touched or re-checked, critical or not. It creates,
// corrects, reopens or marks alerts, records the message that the adviser is owed, and notifies.
// A repeat does nothing. `patient` is the profile, read under the patient's lock.
//
//   sourceType            'vital' or 'lab'
//   sourceId              the reading's or lab item's id, which must survive an edit
//   tag                   the vital type or lab code
//   critical              boolean
//   valueText             '190/100 mmHg'; a different text counts as a changed value
//   summary               'Blood pressure 190/100 mmHg'
//   measuredAt            an ISO instant, or a report's YYYY-MM-DD
//   change?               'up 3 kg within 24 hours', from the summary; it counts as the value does
//   emergency?            adds "Go to emergency care now"
//   routineHaemodialysis? sorts below the doctor's other open alerts, and waits for the daily message
//   isNew?                the value was inserted by this write, so it has no alert to look up
//   deleted?              needs only sourceType and sourceId beside it
import { randomUUID } from 'node:crypto';
import { firstMessage } from '../../../domain/alertMessages.js';
import { ageOf, alertChange, isPlainDate } from '../../../domain/alerts.js';
import { inChunks } from '../../database/queries.js';
import { clockIn } from '../../services/clock.js';
import { announceChanges } from './announce.js';
import { historyTurns } from './history.js';
import { addAlert, alertsOf, changeAlert, finishChanges } from './store.js';

const sourceKey = ({ sourceType, sourceId }) => `${sourceType} ${sourceId}`;

/** Each source's alerts, newest first. */
async function alertsBySource(trx, patientId, findings) {
  const bySource = new Map(findings.map((finding) => [sourceKey(finding), []]));
  const ids = findings.filter((finding) => !finding.isNew).map((finding) => finding.sourceId);
  for (const chunk of inChunks(ids)) {
    const rows = alertsOf(trx, patientId).where('sourceId', 'in', chunk);
    for (const row of await rows.orderBy('sequence', 'desc').execute())
      bySource.get(sourceKey(row))?.push(row);
  }
  return bySource;
}

function momentOf({ timeZone }) {
  const { dateAt } = clockIn(timeZone);
  const now = Date.now();
  return { now, today: dateAt(now), dateAt, notificationId: randomUUID() };
}

const unread = ({ now, notificationId }) => ({
  state: 'open',
  history: 0,
  patientAckAt: null,
  doctorAckAt: null,
  doctorAckBy: null,
  notificationId,
  raisedAt: new Date(now).toISOString(),
});

function raised(finding, moment, earlier) {
  const { tag, summary, valueText, measuredAt } = finding;
  const { pastResult } = ageOf(finding, moment);
  const needsDate = pastResult && !isPlainDate(measuredAt);
  return {
    tag,
    summary,
    valueText,
    measuredAt,
    measuredOn: needsDate ? moment.dateAt(Date.parse(measuredAt)) : null,
    emergency: Number(Boolean(finding.emergency) && !pastResult),
    routineHaemodialysis: Number(Boolean(finding.routineHaemodialysis)),
    pastResult: Number(pastResult),
    raisedCurrent: earlier?.raisedCurrent || Number(!pastResult),
    valueCorrected: 0,
    correctedValue: null,
    sourceDeleted: 0,
    ...unread(moment),
    ...firstMessage(finding, moment.now),
  };
}

function reworded(finding, moment, alert) {
  const routineHaemodialysis = Number(Boolean(finding.routineHaemodialysis));
  const cannotWaitNow = alert.routineHaemodialysis && !routineHaemodialysis;
  return {
    summary: finding.summary,
    routineHaemodialysis,
    ...(cannotWaitNow && firstMessage(finding, moment.now)),
  };
}

const COLUMNS = {
  reopen: raised,
  reword: reworded,
  correct: ({ valueText }) => ({ valueCorrected: 1, correctedValue: valueText }),
  markDeleted: () => ({ sourceDeleted: 1 }),
};

const newAlert = (patient, finding, moment, earlier) => ({
  id: randomUUID(),
  patientId: patient.id,
  adviserDoctorId: patient.adviserDoctorId,
  sourceType: finding.sourceType,
  sourceId: finding.sourceId,
  sequence: earlier ? earlier.sequence + 1 : 0,
  createdAt: new Date(moment.now).toISOString(),
  ...raised(finding, moment),
});

export async function reconcileAlerts(trx, patient, findings) {
  const moment = momentOf(patient);
  const changes = new Map();
  const note = (before, alert) =>
    changes.set(alert.id, { before, ...changes.get(alert.id), alert });

  const bySource = await alertsBySource(trx, patient.id, findings);
  for (const finding of findings) {
    const alerts = bySource.get(sourceKey(finding));
    for (const alert of finding.deleted ? alerts : [alerts[0]]) {
      const change = alertChange(alert, finding);
      if (change === 'create')
        note(null, await addAlert(trx, newAlert(patient, finding, moment, alert)));
      else if (change)
        note(alert, await changeAlert(trx, alert, COLUMNS[change](finding, moment, alert)));
    }
  }

  for (const alert of await historyTurns(trx, patient.id, moment)) {
    const backFromHistory = alert.doctorAckAt ? { history: 0 } : unread(moment);
    const columns = alert.history ? backFromHistory : { history: 1, state: 'acknowledged' };
    note(alert, await changeAlert(trx, alert, columns));
  }
  if (changes.size === 0) return;

  await announceChanges(trx, patient, [...changes.values()], moment.notificationId);
  await finishChanges(
    trx,
    patient,
    [...changes.values()].map(({ alert }) => alert),
  );
}
