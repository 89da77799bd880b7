import { sql } from 'kysely';
import { primary, required, userReference } from '../columns.js';

export async function up({ schema }) {
  await schema
    .createTable('clinicSessions')
    .addColumn('id', 'text', primary)
    .addColumn('doctorId', 'text', userReference)
    .addColumn('date', 'text', required)
    .addColumn('period', 'text', required)
    .addColumn('periodOrder', 'integer', required)
    .addColumn('location', 'text', required)
    .addColumn('state', 'text', required)
    .addColumn('changedAt', 'text')
    .addColumn('previous', 'text')
    .execute();
  const index = (name, columns) => schema.createIndex(name).on('clinicSessions').columns(columns);
  await index('sessionsByDate', ['doctorId', 'date', 'periodOrder', 'id']).execute();
  await index('oneSessionPerPeriod', ['doctorId', 'date', 'period'])
    .unique()
    .where(sql.ref('state'), '!=', 'cancelled')
    .execute();
}
