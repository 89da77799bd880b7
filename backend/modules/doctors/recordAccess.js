import { forbidden, invalid } from '../../http/errors.js';
import { adviserOf } from './queries.js';

/** The one rule for a patient's record: the patient, and the verified doctor bound to them. */
export async function maySeeRecord(db, user, patientId) {
  if (user.role === 'patient') return patientId === user.id;
  return user.role === 'doctor' && (await adviserOf(db, patientId)) === user.id;
}

/** Whose record a request is about: the caller's own, or the patient whom an adviser names. */
export async function resolvePatientId(db, user, patientId) {
  if (!patientId && user.role === 'doctor') throw invalid({ patientId: 'Choose a patient.' });
  if (await maySeeRecord(db, user, patientId ?? user.id)) return patientId ?? user.id;
  throw forbidden('You do not have access to this patient’s record.');
}

/** The same rule as a `where` condition, for a doctor's lists that span patients. */
export const advisedBy = (doctor, patientColumn) => (eb) =>
  eb
    .selectFrom('patientProfiles')
    .select((row) => row('patientProfiles.adviserDoctorId', '=', doctor.id).as('advised'))
    .whereRef('userId', '=', patientColumn);
