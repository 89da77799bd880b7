// await reconcileAlerts(app, trx, patient, findings)
//
// Call it once inside the `app.write` that saves, edits or deletes values, with a finding for each
// value that was touched or re-checked, critical or not. It creates, corrects, reopens or marks
// alerts, and sends the patient and the adviser at most one notification each. A repeat does
// nothing. `patient` is the profile, read under the patient's lock.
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
//   routineHaemodialysis? sorts below the doctor's other open alerts
//   isNew?                the value was inserted by this write, so it has no alert to look up
//   deleted?              needs only sourceType and sourceId beside it
import { randomUUID } from 'node:crypto';
import { alertChange, priorityOf } from '../../../domain/alerts.js';
import { addRows } from '../../database/inserts.js';
import { inChunks } from '../../database/queries.js';
import { announceAlerts, publishAlertChange } from './announce.js';
import { escalateAtOnceIfAway } from './escalation.js';
import { findPlaceInList, moveUpList } from './listPlace.js';
import { raisedColumns } from './raisedColumns.js';

const sourceKey = ({ sourceType, sourceId }) => `${sourceType} ${sourceId}`;

/** Each source's alerts, newest first. */
async function alertsBySource(trx, patientId, findings) {
  const bySource = new Map(findings.map((finding) => [sourceKey(finding), []]));
  const ids = findings.filter((finding) => !finding.isNew).map((finding) => finding.sourceId);
  for (const chunk of inChunks(ids)) {
    const rows = await trx
      .selectFrom('alerts')
      .selectAll()
      .where('patientId', '=', patientId)
      .where('sourceId', 'in', chunk)
      .orderBy('sequence', 'desc')
      .execute();
    for (const row of rows) bySource.get(sourceKey(row))?.push(row);
  }
  return bySource;
}

function plan(finding, alerts) {
  const affected = finding.deleted ? alerts : [alerts[0]];
  return affected
    .map((alert) => ({ alert, finding, change: alertChange(alert, finding) }))
    .filter(({ change }) => change);
}

function applyChange({ alert, finding, change }, raising) {
  const { sourceType, sourceId, summary, valueText, routineHaemodialysis } = finding;
  const columns = {
    create: () => ({
      id: randomUUID(),
      patientId: raising.patient.id,
      sourceType,
      sourceId,
      sequence: alert ? alert.sequence + 1 : 0,
      adviserDoctorId: raising.patient.adviserDoctorId,
      createdAt: raising.now.toISOString(),
      ...raisedColumns(finding, raising),
    }),
    reopen: () => raisedColumns(finding, raising),
    reword: () => ({ summary, routineHaemodialysis: Number(Boolean(routineHaemodialysis)) }),
    correct: () => ({ valueCorrected: 1, correctedValue: valueText }),
    markDeleted: () => ({ sourceDeleted: 1 }),
  }[change]();
  const row = { ...alert, ...columns };
  return { change, row: { ...row, priority: priorityOf(row) } };
}

export async function reconcileAlerts(app, trx, patient, allFindings) {
  const findings = allFindings.filter((finding) => finding.critical || !finding.isNew);
  const bySource = await alertsBySource(trx, patient.id, findings);
  const steps = findings.flatMap((finding) => plan(finding, bySource.get(sourceKey(finding))));
  if (steps.length === 0) return;

  const raising = { patient, now: new Date(), batchId: randomUUID() };
  const results = steps.map((step) => applyChange(step, raising));
  const rowsOf = (...changes) =>
    results.filter(({ change }) => changes.includes(change)).map(({ row }) => row);
  for (const { id, ...columns } of rowsOf('reopen', 'reword', 'correct', 'markDeleted')) {
    await trx.updateTable('alerts').set(columns).where('id', '=', id).execute();
  }
  await addRows(trx, 'alerts', rowsOf('create'));

  if (results.every(({ change }) => change === 'create')) {
    await moveUpList(trx, patient, rowsOf('create'));
  } else await findPlaceInList(trx, patient.id);

  const raised = rowsOf('create', 'reopen');
  if (raised.length === 0) return publishAlertChange(trx, patient.id, patient.adviserDoctorId);
  await announceAlerts(trx, patient, raised);
  if (raised.some((alert) => alert.toEscalate))
    escalateAtOnceIfAway(app, trx, patient.adviserDoctorId);
}
