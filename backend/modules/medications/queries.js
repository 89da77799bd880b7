import { isActive } from '../../../domain/medications.js';
import { notFound } from '../../http/errors.js';
import { clockIn } from '../../services/clock.js';
import { findPatient } from '../accounts/queries.js';
import { maySeeRecord } from '../doctors/recordAccess.js';

/** The profile, with the `clock` of the patient's time zone and their `today`. */
export async function patientWithClock(db, patientId, now = Date.now()) {
  const patient = await findPatient(db, patientId);
  if (!patient) throw notFound();
  const clock = clockIn(patient.timeZone);
  return { ...patient, clock, today: clock.dateAt(now) };
}

export const fromRow = (row, today) => ({
  ...row,
  times: JSON.parse(row.times),
  replacesIds: JSON.parse(row.replacesIds),
  reminderOn: Boolean(row.reminderOn),
  active: isActive(row, today),
});

// A stopped item sorts below every real date, the latest stop first among them.
const listedUntil = ({ stoppedAt, endDate }) =>
  stoppedAt ? `0 ${stoppedAt}` : (endDate ?? '9999-12-31');

export const toRow = ({ active: _derived, ...medication }) => ({
  ...medication,
  times: JSON.stringify(medication.times),
  replacesIds: JSON.stringify(medication.replacesIds),
  reminderOn: Number(medication.reminderOn),
  listedUntil: listedUntil(medication),
});

/** A query. `active` is true, false, or undefined for both. */
export const medicationsOf = (db, patient, active) =>
  db
    .selectFrom('medications')
    .selectAll()
    .where('patientId', '=', patient.id)
    .$if(active !== undefined, (all) =>
      all.where('listedUntil', active ? '>=' : '<', patient.today),
    );

export async function activeMedications(db, patient) {
  const rows = await medicationsOf(db, patient, true).execute();
  return rows.map((row) => fromRow(row, patient.today));
}

export const findMedicationRow = (db, id) =>
  db.selectFrom('medications').selectAll().where('id', '=', id).executeTakeFirst();

/** A medication that `user` may see, and its patient. */
export async function openMedication(db, user, id) {
  const row = await findMedicationRow(db, id);
  if (!row || !(await maySeeRecord(db, user, row.patientId))) throw notFound();
  const patient = await patientWithClock(db, row.patientId);
  return { patient, medication: fromRow(row, patient.today) };
}

export const doseLogsSince = (db, patientId, date) =>
  db
    .selectFrom('doseLogs')
    .selectAll()
    .where('patientId', '=', patientId)
    .where('date', '>=', date);
