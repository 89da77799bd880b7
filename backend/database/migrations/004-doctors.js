import { sql } from 'kysely';
import { primary, required, userReference } from '../columns.js';

export async function up({ schema }) {
  await schema
    .createTable('follows')
    .addColumn('patientId', 'text', userReference)
    .addColumn('doctorId', 'text', userReference)
    .addColumn('createdAt', 'text', required)
    .addPrimaryKeyConstraint('followsKey', ['patientId', 'doctorId'])
    .execute();
  await schema.createIndex('followersOfDoctor').on('follows').column('doctorId').execute();

  await schema
    .createTable('adviserApplications')
    .addColumn('id', 'text', primary)
    .addColumn('patientId', 'text', userReference)
    .addColumn('doctorId', 'text', userReference)
    .addColumn('message', 'text', required)
    .addColumn('state', 'text', required)
    .addColumn('createdAt', 'text', required)
    .addColumn('decidedAt', 'text')
    .execute();
  const index = (name, columns) =>
    schema.createIndex(name).on('adviserApplications').columns(columns);
  await index('oneOpenApplication', ['patientId'])
    .unique()
    .where(sql.ref('state'), 'in', ['pending', 'accepted'])
    .execute();
  await index('applicationsOfPatient', ['patientId', 'createdAt', 'id']).execute();
  await index('applicationsToDoctor', ['doctorId', 'createdAt', 'id']).execute();
  await index('applicationsByState', ['doctorId', 'state', 'createdAt', 'id']).execute();
}
