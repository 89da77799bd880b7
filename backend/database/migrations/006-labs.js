import { primary, required, userReference } from '../columns.js';

export async function up({ schema }) {
  await schema
    .createTable('labReports')
    .addColumn('id', 'text', primary)
    .addColumn('patientId', 'text', userReference)
    .addColumn('date', 'text', required)
    .addColumn('hospital', 'text')
    .addColumn('createdAt', 'text', required)
    .execute();

  await schema
    .createTable('labItems')
    .addColumn('id', 'text', primary)
    .addColumn('reportId', 'text', (column) =>
      column.notNull().references('labReports.id').onDelete('cascade'),
    )
    .addColumn('patientId', 'text', userReference)
    // The report's date, and a key that sorts by date, then order of entry, so a curve needs no join.
    .addColumn('date', 'text', required)
    .addColumn('sequence', 'text', required)
    .addColumn('testKey', 'text', required)
    .addColumn('code', 'text')
    .addColumn('name', 'text', required)
    .addColumn('value', 'double precision', required)
    .addColumn('sign', 'text')
    .addColumn('unit', 'text', required)
    .addColumn('standardValue', 'double precision')
    .addColumn('refLow', 'double precision')
    .addColumn('refHigh', 'double precision')
    .addColumn('level', 'text', required)
    .addColumn('note', 'text')
    // The profile when the value was entered, so that a later stage never rewrites old verdicts.
    .addColumn('stage', 'text', required)
    .addColumn('dialysisType', 'text')
    .execute();

  const index = (name, table, columns) =>
    schema.createIndex(name).on(table).columns(columns).execute();
  await index('labReportsByDate', 'labReports', ['patientId', 'date', 'createdAt', 'id']);
  await index('labItemsOfReport', 'labItems', ['reportId']);
  await index('labItemsOfTest', 'labItems', ['patientId', 'testKey', 'sequence']);
}
