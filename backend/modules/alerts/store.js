// An alert's state and marks change through here, under the patient's lock, so that the columns
// which follow from them always do. Updates in bulk touch only what no derived column depends on,
// or set it themselves.
import { sql } from 'kysely';
import { awaitsAdviser, priorityOf, rankOf } from '../../../domain/alerts.js';
import { emit } from '../../database/transaction.js';
import { publish } from '../../services/liveFeed.js';

export const MESSAGE_OWED = 'alertMessageOwed';
export const ALERT_READS = ['alerts', 'patients'];

export const alertsOf = (db, patientId) =>
  db.selectFrom('alerts').selectAll().where('patientId', '=', patientId);

const derivedFrom = (alert) => ({
  rank: rankOf(alert),
  priority: priorityOf(alert),
  messageDueAt: alert.adviserDoctorId && awaitsAdviser(alert) ? alert.messageDueAt : null,
});

export async function addAlert(trx, columns) {
  const alert = { ...columns, ...derivedFrom(columns) };
  await trx.insertInto('alerts').values(alert).execute();
  return alert;
}

export async function changeAlert(trx, alert, changes) {
  const columns = { ...changes, ...derivedFrom({ ...alert, ...changes }) };
  await trx.updateTable('alerts').set(columns).where('id', '=', alert.id).execute();
  return { ...alert, ...columns };
}

/** Call it after the last of a write's changes, with the alerts as they now are. */
export async function finishChanges(trx, patient, alerts) {
  // A patient's place is stored, so that a page of their doctor's list is one index range.
  const alertPlace = sql`(select coalesce(-max(priority), 0) from alerts where "patientId" = ${patient.id})`;
  await trx
    .updateTable('patientProfiles')
    .set({ alertPlace })
    .where('userId', '=', patient.id)
    .execute();
  publish(trx, [patient.id, patient.adviserDoctorId], { type: 'changed', refresh: ALERT_READS });
  if (alerts.some((alert) => alert.messageDueAt && !alert.messagedAt)) emit(trx, MESSAGE_OWED);
}
