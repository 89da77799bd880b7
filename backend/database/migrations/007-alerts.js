import { sql } from 'kysely';
import { primary, required, userReference } from '../columns.js';

export async function up({ schema }) {
  await schema
    .createTable('alerts')
    .addColumn('id', 'text', primary)
    .addColumn('patientId', 'text', userReference)
    // No foreign key: an alert outlives the reading that raised it.
    .addColumn('sourceType', 'text', required)
    .addColumn('sourceId', 'text', required)
    .addColumn('tag', 'text', required)
    .addColumn('summary', 'text', required)
    .addColumn('valueText', 'text', required)
    .addColumn('correctedValue', 'text')
    .addColumn('measuredAt', 'text', required)
    .addColumn('measuredOn', 'text', required)
    .addColumn('emergency', 'integer', required)
    .addColumn('routineHaemodialysis', 'integer', required)
    .addColumn('pastResult', 'integer', required)
    .addColumn('valueCorrected', 'integer', required)
    .addColumn('sourceDeleted', 'integer', required)
    .addColumn('state', 'text', required)
    .addColumn('priority', 'integer', required)
    .addColumn('patientAckAt', 'text')
    .addColumn('doctorAckAt', 'text')
    .addColumn('batchId', 'text', required)
    .addColumn('raisedAt', 'text', required)
    .addColumn('createdAt', 'text', required)
    .execute();
  const index = (name, columns) => schema.createIndex(name).on('alerts').columns(columns);
  await index('alertsOfSource', ['sourceId']).execute();
  await index('oneStandingAlert', ['patientId', 'sourceType', 'sourceId'])
    .unique()
    .where(sql.ref('valueCorrected'), '=', 0)
    .where(sql.ref('sourceDeleted'), '=', 0)
    .execute();
  await index('alertsByPriority', ['patientId', 'priority', 'raisedAt', 'id']).execute();

  await schema
    .createTable('alertMessages')
    .addColumn('batchId', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('patientId', 'text', userReference)
    .addColumn('doctorId', 'text', userReference)
    .addColumn('dueAt', 'text', required)
    .addColumn('failures', 'integer', required)
    .addPrimaryKeyConstraint('alertMessagesKey', ['batchId', 'kind'])
    .execute();
  await schema.createIndex('alertMessagesByTime').on('alertMessages').column('dueAt').execute();
}
