// A patient's place in their doctor's list is stored, so that a page of it is one index range.
// It is minus their top open alert's priority. Hold the patient's lock while changing it.
import { sql } from 'kysely';

const setPlace = (trx, patientId, alertPlace) =>
  trx.updateTable('patientProfiles').set({ alertPlace }).where('userId', '=', patientId).execute();

export function findPlaceInList(trx, patientId) {
  const place = sql`(select coalesce(-max(priority), 0) from alerts where "patientId" = ${patientId})`;
  return setPlace(trx, patientId, place);
}

/** New alerts can only move a patient up, which needs no search. */
export async function moveUpList(trx, patient, newAlerts) {
  const place = -Math.max(...newAlerts.map(({ priority }) => priority));
  if (place < patient.alertPlace) await setPlace(trx, patient.id, place);
}
