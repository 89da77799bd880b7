import { primary, required, userReference } from '../columns.js';

export async function up({ schema }) {
  await schema
    .createTable('vitals')
    .addColumn('id', 'text', primary)
    .addColumn('patientId', 'text', userReference)
    .addColumn('type', 'text', required)
    .addColumn('systolic', 'integer')
    .addColumn('diastolic', 'integer')
    .addColumn('value', 'double precision')
    .addColumn('unit', 'text', required)
    .addColumn('measuredAt', 'text', required)
    .addColumn('note', 'text')
    .addColumn('critical', 'integer', required)
    .addColumn('createdAt', 'text', required)
    .addColumn('deletedAt', 'text')
    .execute();
  const index = (name, columns) => schema.createIndex(name).on('vitals').columns(columns);
  await index('vitalsByTime', ['patientId', 'measuredAt', 'id']).execute();
  // It carries the numbers too, so that a trend never has to visit the table.
  const drawn = ['systolic', 'diastolic', 'value', 'critical'];
  await index('vitalsByType', ['patientId', 'type', 'measuredAt', 'id', ...drawn])
    .where('deletedAt', 'is', null)
    .execute();
}
