import { lock } from '../../database/transaction.js';
import { signedOut } from '../../http/errors.js';
import { findVerifiedDoctor } from '../doctors/queries.js';

export const findUser = (db, userId) =>
  db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirst();

/** The profile with the patient's `id` and `displayName`. */
export const findPatient = (db, patientId) =>
  db
    .selectFrom('patientProfiles')
    .innerJoin('users', 'users.id', 'patientProfiles.userId')
    .selectAll('patientProfiles')
    .select(['users.id', 'displayName'])
    .where('userId', '=', patientId)
    .executeTakeFirst();

/** Takes the calling patient's lock and reads the profile under it. */
export async function lockPatient(trx, patientId) {
  await lock(trx, patientId);
  const patient = await findPatient(trx, patientId);
  // The account was deleted after this request was let in.
  if (!patient) throw signedOut();
  return patient;
}

export const findDoctorProfile = (db, doctorId) =>
  db.selectFrom('doctorProfiles').selectAll().where('userId', '=', doctorId).executeTakeFirst();

export async function moderatorIds(db, { moderators }) {
  if (moderators.length === 0) return [];
  const rows = await db
    .selectFrom('users')
    .select('id')
    .where((eb) => eb('email', 'in', moderators).or('phone', 'in', moderators))
    .execute();
  return rows.map((row) => row.id);
}

export async function loadMe({ db, settings }, userId) {
  const user = await findUser(db, userId);
  const bare = { ...user, patientProfile: null, doctorProfile: null, adviser: null };
  if (settings.moderators.includes(user.email ?? user.phone)) {
    return { ...bare, role: 'moderator', displayName: user.displayName ?? 'Moderator' };
  }
  if (user.role === 'doctor') {
    return { ...bare, doctorProfile: (await findDoctorProfile(db, userId)) ?? null };
  }
  const patientProfile = (await findPatient(db, userId)) ?? null;
  const adviserId = patientProfile?.adviserDoctorId;
  const adviser = adviserId && (await findVerifiedDoctor(db, adviserId));
  return { ...bare, patientProfile, adviser: adviser ?? null };
}
