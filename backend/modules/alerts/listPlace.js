// A patient's place in their doctor's list is stored, so that a page of it is one index range.
// It is minus their top open alert's priority. Hold the patient's lock while changing it.
import { sql } from 'kysely';
import { preparedChange } from '../../database/prepared.js';

const placeChange = (placeOf) =>
  preparedChange((db, values) =>
    db
      .updateTable('patientProfiles')
      .set({ alertPlace: placeOf(values) })
      .where('userId', '=', values.patientId),
  );
const setPlace = placeChange(({ place }) => place);
const setFoundPlace = placeChange(
  ({ patientId }) =>
    sql`(select coalesce(-max(priority), 0) from alerts where "patientId" = ${patientId})`,
);

export const findPlaceInList = (trx, patientId) => setFoundPlace(trx, { patientId });

/** New alerts can only move a patient up, which needs no search. */
export async function moveUpList(trx, patient, newAlerts) {
  const place = -Math.max(...newAlerts.map(({ priority }) => priority));
  if (place < patient.alertPlace) await setPlace(trx, { patientId: patient.id, place });
}
