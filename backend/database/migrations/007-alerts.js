import { primary, required, userReference } from '../columns.js';

export async function up({ schema }) {
  await schema
    .createTable('alerts')
    .addColumn('id', 'text', primary)
    .addColumn('patientId', 'text', userReference)
    // A copy of the profile's, so that a doctor's list is one index range.
    .addColumn('adviserDoctorId', 'text')
    // No foreign key: an alert outlives the reading that raised it.
    .addColumn('sourceType', 'text', required)
    .addColumn('sourceId', 'text', required)
    // Counts a source's alerts: one that is corrected and then critical again has two.
    .addColumn('sequence', 'integer', required)
    .addColumn('tag', 'text', required)
    .addColumn('summary', 'text', required)
    .addColumn('valueText', 'text', required)
    .addColumn('correctedValue', 'text')
    .addColumn('measuredAt', 'text', required)
    // The patient's own date of a past reading, for its summary.
    .addColumn('measuredOn', 'text')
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
  await index('alertsOfSource', ['patientId', 'sourceId', 'sourceType', 'sequence'])
    .unique()
    .execute();
  await index('alertsOfAdviser', ['adviserDoctorId', 'priority', 'raisedAt', 'id']).execute();

  // The order of a doctor's patient list. `alertPlace` is minus the top open alert's priority.
  const addToProfile = (name, type, value) =>
    schema
      .alterTable('patientProfiles')
      .addColumn(name, type, (column) => column.notNull().defaultTo(value))
      .execute();
  await addToProfile('alertPlace', 'integer', 0);
  await addToProfile('sortName', 'text', '');
  await schema
    .createIndex('patientsByUrgency')
    .on('patientProfiles')
    .columns(['adviserDoctorId', 'alertPlace', 'sortName', 'userId'])
    .execute();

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
}
