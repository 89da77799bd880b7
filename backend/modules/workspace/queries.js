import { sql } from 'kysely';
import { urgencyAt } from '../../../domain/alerts.js';
import { containsWords, paginate } from '../../database/queries.js';
import { advisedPatientIds } from '../doctors/recordAccess.js';

export async function withAlertFlags(db, patients) {
  if (patients.length === 0) return [];
  const rows = await db
    .selectFrom('alerts')
    .select((eb) => ['patientId', eb.fn.countAll().as('open'), eb.fn.max('priority').as('top')])
    .where(
      'patientId',
      'in',
      patients.map(({ id }) => id),
    )
    .where('priority', '>', 0)
    .groupBy('patientId')
    .execute();
  const byPatient = new Map(rows.map((row) => [row.patientId, row]));
  return patients.map((patient) => {
    const { open = 0, top = 0 } = byPatient.get(patient.id) ?? {};
    return { ...patient, critical: top > 0, openAlerts: Number(open), urgency: urgencyAt(top) };
  });
}

/** By each patient's most urgent open alert, and then by name. */
export async function listPatients(db, doctor, query) {
  const topPriority = sql`select max(priority) from alerts where "patientId" = users.id`;
  const placed = advisedPatientIds(db, doctor)
    .innerJoin('users', 'users.id', 'userId')
    .select(['id', 'displayName', 'birthYear', 'sex', 'stage', 'dialysisType', 'transplantDate'])
    .select([
      sql`-coalesce((${topPriority}), 0)`.as('place'),
      sql`lower("displayName")`.as('sortName'),
    ])
    .$if(Boolean(query.q), (all) => all.where(containsWords(['displayName'], query.q)));
  const patients = db.selectFrom(placed.as('patients')).selectAll();
  const { items, nextCursor } = await paginate(patients, query, ['place', 'sortName', 'id'], 'asc');
  return { items: await withAlertFlags(db, items), nextCursor };
}
