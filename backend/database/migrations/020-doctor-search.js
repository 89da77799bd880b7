import { searchColumnsOf } from '../../modules/doctors/queries.js';

export async function up(db) {
  // In lower case and in the index, so that a search visits no row that it does not return.
  for (const name of ['sortName', 'searchText']) {
    await db.schema
      .alterTable('doctorProfiles')
      .addColumn(name, 'text', (column) => column.notNull().defaultTo(''))
      .execute();
  }
  const doctors = await db
    .selectFrom('doctorProfiles')
    .innerJoin('users', 'id', 'userId')
    .select(['userId', 'displayName', 'hospital', 'department'])
    .execute();
  for (const doctor of doctors) {
    await db
      .updateTable('doctorProfiles')
      .set(searchColumnsOf(doctor))
      .where('userId', '=', doctor.userId)
      .execute();
  }
  const index = (name, order) =>
    db.schema
      .createIndex(name)
      .on('doctorProfiles')
      .columns(['verifyState', order, 'userId', 'searchText'])
      .execute();
  await db.schema.dropIndex('usersByName').execute();
  await index('doctorsByName', 'sortName');
  await db.schema.dropIndex('doctorsByState').execute();
  await index('doctorsByState', 'submittedAt');
}
