import { urgencyAt } from '../../../domain/alerts.js';
import { containsWords, paginate } from '../../database/queries.js';

const patientsOf = (db, doctor) =>
  db
    .selectFrom('patientProfiles')
    .select(['userId', 'birthYear', 'sex', 'stage', 'dialysisType', 'transplantDate'])
    .select(['alertPlace', 'sortName'])
    .select((eb) =>
      eb.selectFrom('users').select('displayName').whereRef('id', '=', 'userId').as('displayName'),
    )
    .where('adviserDoctorId', '=', doctor.id);

async function withAlertFlags(db, patients) {
  if (patients.length === 0) return [];
  const ids = patients.map(({ userId }) => userId);
  const counts = await db
    .selectFrom('alerts')
    .select((eb) => ['patientId', eb.fn.countAll().as('count')])
    .where('patientId', 'in', ids)
    .where('state', '=', 'open')
    .groupBy('patientId')
    .execute();
  const countOf = new Map(counts.map(({ patientId, count }) => [patientId, count]));
  return patients.map((patient) => ({
    ...patient,
    id: patient.userId,
    critical: patient.alertPlace < 0,
    urgency: urgencyAt(-patient.alertPlace),
    openAlerts: countOf.get(patient.userId) ?? 0,
  }));
}

/** By each patient's most urgent open alert, and then by name. */
export async function listPatients(db, doctor, query) {
  const matching = patientsOf(db, doctor).$if(Boolean(query.q), (all) =>
    all.where(containsWords('sortName', query.q)),
  );
  const found = await paginate(matching, query, ['alertPlace', 'sortName', 'userId'], 'asc');
  return { ...found, items: await withAlertFlags(db, found.items) };
}

export async function findPatientOf(db, doctor, patientId) {
  const rows = await patientsOf(db, doctor).where('userId', '=', patientId).execute();
  return (await withAlertFlags(db, rows))[0];
}
