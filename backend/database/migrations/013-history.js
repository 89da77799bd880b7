import { primary, required, userReference } from '../columns.js';

export async function up({ schema }) {
  await schema
    .createTable('historyEvents')
    .addColumn('id', 'text', primary)
    .addColumn('patientId', 'text', userReference)
    .addColumn('kind', 'text', required)
    .addColumn('date', 'text', required)
    .addColumn('title', 'text', required)
    .addColumn('notes', 'text')
    .execute();
  await schema
    .createIndex('historyByDate')
    .on('historyEvents')
    .columns(['patientId', 'date', 'id'])
    .execute();
}
