import { primary, required, userReference } from '../columns.js';

export async function up({ schema }) {
  await schema
    .createTable('reports')
    .addColumn('id', 'text', primary)
    .addColumn('targetType', 'text', required)
    .addColumn('targetId', 'text', required)
    .addColumn('reporterId', 'text', userReference)
    .addColumn('reason', 'text', required)
    .addColumn('state', 'text', required)
    .addColumn('createdAt', 'text', required)
    .addUniqueConstraint('oneReportPerPerson', ['targetId', 'targetType', 'reporterId'])
    .execute();
  const index = (name, columns) => schema.createIndex(name).on('reports').columns(columns);
  await index('reportsByState', ['state', 'createdAt', 'id']).execute();
  await index('reportsOfTarget', ['targetId', 'state', 'createdAt', 'id']).execute();
  await index('reportsOfReporter', ['reporterId', 'createdAt']).execute();
}
