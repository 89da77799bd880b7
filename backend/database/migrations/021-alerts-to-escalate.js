import { sql } from 'kysely';

export async function up({ schema }) {
  // 1 until the alert's mail or SMS has its rows in alertMessages.
  await schema.alterTable('alerts').addColumn('toEscalate', 'integer').execute();
  await schema
    .createIndex('alertsToEscalate')
    .on('alerts')
    .column('patientId')
    .where(sql.ref('toEscalate'), 'is not', null)
    .execute();
}
