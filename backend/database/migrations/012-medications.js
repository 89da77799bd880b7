import { primary, required, userReference } from '../columns.js';

const ofMedication = (column) => column.notNull().references('medications.id').onDelete('cascade');

export async function up({ schema }) {
  const index = (name, table, columns) => schema.createIndex(name).on(table).columns(columns);

  await schema
    .createTable('medications')
    .addColumn('id', 'text', primary)
    .addColumn('patientId', 'text', userReference)
    .addColumn('name', 'text', required)
    .addColumn('genericName', 'text')
    .addColumn('dose', 'double precision', required)
    .addColumn('unit', 'text', required)
    .addColumn('frequency', 'text', required)
    .addColumn('times', 'text', required)
    .addColumn('startDate', 'text', required)
    .addColumn('endDate', 'text')
    .addColumn('stoppedAt', 'text')
    // The last day on the current list, so that finding that list is one index range.
    .addColumn('listedUntil', 'text', required)
    .addColumn('source', 'text', required)
    .addColumn('reminderOn', 'integer', required)
    .addColumn('replacesIds', 'text', required)
    .addColumn('version', 'integer', required)
    .addColumn('createdAt', 'text', required)
    .addColumn('updatedBy', 'text', userReference)
    .addColumn('updatedAt', 'text', required)
    .execute();
  await index('medicationsByEnd', 'medications', ['patientId', 'listedUntil', 'id']).execute();

  await schema
    .createTable('medicationChanges')
    .addColumn('id', 'text', primary)
    .addColumn('medicationId', 'text', ofMedication)
    .addColumn('version', 'integer', required)
    .addColumn('changedBy', 'text', userReference)
    .addColumn('before', 'text', required)
    .addColumn('after', 'text', required)
    .addColumn('at', 'text', required)
    .addUniqueConstraint('oneChangePerVersion', ['medicationId', 'version'])
    .execute();

  await schema
    .createTable('doseLogs')
    .addColumn('id', 'text', primary)
    .addColumn('medicationId', 'text', ofMedication)
    .addColumn('patientId', 'text', userReference)
    .addColumn('date', 'text', required)
    .addColumn('slot', 'text', required)
    .addColumn('scheduledAt', 'text', required)
    .addColumn('state', 'text', required)
    .addColumn('loggedAt', 'text', required)
    .addUniqueConstraint('oneLogPerDose', ['medicationId', 'date', 'slot'])
    .execute();
  await index('doseLogsByDate', 'doseLogs', ['patientId', 'date', 'id']).execute();

  await schema
    .createTable('doseChecks')
    .addColumn('patientId', 'text', (column) =>
      primary(column).references('patientProfiles.userId').onDelete('cascade'),
    )
    .addColumn('timeZone', 'text', required)
    .addColumn('checkedAt', 'text', required)
    .addColumn('nextAt', 'text', required)
    .execute();
}
