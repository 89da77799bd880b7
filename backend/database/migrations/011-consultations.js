import { primary, required, userReference } from '../columns.js';

const partOf = (target) => (column) => column.notNull().references(target).onDelete('cascade');

export async function up({ schema }) {
  await schema
    .createTable('consultations')
    .addColumn('id', 'text', primary)
    .addColumn('patientId', 'text', userReference)
    .addColumn('doctorId', 'text', userReference)
    .addColumn('state', 'text', required)
    .addColumn('contentId', 'text', (column) =>
      column.references('content.id').onDelete('set null'),
    )
    .addColumn('contentPosition', 'integer')
    .addColumn('contentQuote', 'text')
    .addColumn('messageCount', 'integer', required)
    .addColumn('createdAt', 'text', required)
    .addColumn('updatedAt', 'text', required)
    .addColumn('question', 'text', required)
    .execute();

  await schema
    .createTable('consultationReports')
    .addColumn('consultationId', 'text', partOf('consultations.id'))
    .addColumn('labReportId', 'text', partOf('labReports.id'))
    .addPrimaryKeyConstraint('consultationReportsKey', ['consultationId', 'labReportId'])
    .execute();

  await schema
    .createTable('messages')
    .addColumn('id', 'text', primary)
    .addColumn('consultationId', 'text', partOf('consultations.id'))
    .addColumn('number', 'integer', required)
    .addColumn('senderId', 'text', userReference)
    .addColumn('sentAt', 'text', required)
    .addColumn('body', 'text', required)
    .addUniqueConstraint('messagesInOrder', ['consultationId', 'number'])
    .execute();

  for (const [name, table, columns] of [
    ['consultationsOfPatient', 'consultations', ['patientId', 'updatedAt', 'id']],
    ['consultationsOfDoctor', 'consultations', ['doctorId', 'updatedAt', 'id']],
    ['inboxByState', 'consultations', ['doctorId', 'state', 'updatedAt', 'id']],
    ['consultationsAboutItem', 'consultations', ['contentId']],
    ['consultationsOfReport', 'consultationReports', ['labReportId']],
  ]) {
    await schema.createIndex(name).on(table).columns(columns).execute();
  }
}
