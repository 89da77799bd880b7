import { nowIso } from '../../database/queries.js';

export const OPEN_STATES = ['pending', 'accepted'];

export const doctorsWithProfiles = (db) =>
  db
    .selectFrom('users')
    .innerJoin('doctorProfiles', 'doctorProfiles.userId', 'users.id')
    .select(['users.id', 'displayName', 'hospital', 'department', 'title', 'bio'])
    .where('role', '=', 'doctor')
    .where('deletedAt', 'is', null);

/** The columns of `doctorProfiles` by which lists order and find a doctor. */
export const searchColumnsOf = ({ displayName, hospital, department }) => ({
  sortName: displayName.toLowerCase(),
  searchText: [displayName, hospital, department].join('\n').toLowerCase(),
});

export const verifiedDoctors = (db) =>
  doctorsWithProfiles(db).where('verifyState', '=', 'verified');

export const findVerifiedDoctor = (db, doctorId) =>
  verifiedDoctors(db).where('users.id', '=', doctorId).executeTakeFirst();

export async function adviserOf(db, patientId) {
  const row = await db
    .selectFrom('patientProfiles')
    .select('adviserDoctorId')
    .where('userId', '=', patientId)
    .executeTakeFirst();
  return row?.adviserDoctorId ?? null;
}

export async function followerIds(db, doctorId) {
  const followers = db.selectFrom('follows').select('patientId').where('doctorId', '=', doctorId);
  return (await followers.execute()).map((row) => row.patientId);
}

/** A list, since with a subquery SQLite would go through every doctor. */
export async function followedIds(db, patientId) {
  const followed = db.selectFrom('follows').select('doctorId').where('patientId', '=', patientId);
  return (await followed.execute()).map((row) => row.doctorId);
}

export const follow = (trx, patientId, doctorId) =>
  trx
    .insertInto('follows')
    .values({ patientId, doctorId, createdAt: nowIso() })
    .onConflict((clash) => clash.doNothing())
    .execute();

export const applicationsWithNames = (db) =>
  db
    .selectFrom('adviserApplications')
    .innerJoin('users as patient', 'patient.id', 'patientId')
    .innerJoin('users as doctor', 'doctor.id', 'doctorId')
    .selectAll('adviserApplications')
    .select(['patient.displayName as patientName', 'doctor.displayName as doctorName']);

export const findApplication = (db, id) =>
  applicationsWithNames(db).where('adviserApplications.id', '=', id).executeTakeFirst();

/** A user's pending or accepted applications, on either side. A patient has at most one. */
export const openApplicationsOf = (db, userId) =>
  applicationsWithNames(db)
    .where((eb) => eb('patientId', '=', userId).or('doctorId', '=', userId))
    .where('state', 'in', OPEN_STATES)
    .orderBy('patientId')
    .execute();
