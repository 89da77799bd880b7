import { primary, required, userReference } from '../columns.js';

export async function up({ schema }) {
  await schema
    .createTable('users')
    .addColumn('id', 'text', primary)
    .addColumn('role', 'text')
    .addColumn('email', 'text', (column) => column.unique())
    .addColumn('phone', 'text', (column) => column.unique())
    .addColumn('displayName', 'text')
    .addColumn('createdAt', 'text', required)
    .addColumn('deletedAt', 'text')
    .execute();
  await schema
    .createIndex('usersByName')
    .on('users')
    .columns(['role', 'displayName', 'id'])
    .execute();

  await schema
    .createTable('patientProfiles')
    .addColumn('userId', 'text', (column) => userReference(column).primaryKey())
    .addColumn('birthYear', 'integer', required)
    .addColumn('sex', 'text', required)
    .addColumn('stage', 'text', required)
    .addColumn('transplantDate', 'text')
    .addColumn('dialysisType', 'text')
    .addColumn('adviserDoctorId', 'text', (column) => column.references('users.id'))
    .addColumn('timeZone', 'text', (column) => column.notNull().defaultTo('UTC'))
    .addColumn('disclaimerAcceptedAt', 'text', required)
    .execute();
  await schema
    .createIndex('patientsByAdviser')
    .on('patientProfiles')
    .columns(['adviserDoctorId', 'userId'])
    .execute();

  await schema
    .createTable('doctorProfiles')
    .addColumn('userId', 'text', (column) => userReference(column).primaryKey())
    .addColumn('hospital', 'text', required)
    .addColumn('department', 'text', required)
    .addColumn('title', 'text', required)
    .addColumn('bio', 'text', required)
    .addColumn('licenseFileKey', 'text', required)
    .addColumn('verifyState', 'text', required)
    .addColumn('verifyReason', 'text')
    .addColumn('submittedAt', 'text', required)
    .execute();
  await schema
    .createIndex('doctorsByState')
    .on('doctorProfiles')
    .columns(['verifyState', 'submittedAt', 'userId'])
    .execute();

  await schema
    .createTable('sessions')
    .addColumn('id', 'text', primary)
    .addColumn('tokenHash', 'text', (column) => column.notNull().unique())
    .addColumn('userId', 'text', userReference)
    .addColumn('expiresAt', 'text', required)
    .execute();
  await schema.createIndex('sessionsByUser').on('sessions').column('userId').execute();

  await schema
    .createTable('signInCodes')
    .addColumn('identityHash', 'text', primary)
    .addColumn('codeHash', 'text', required)
    .addColumn('tries', 'integer', required)
    .addColumn('expiresAt', 'text', required)
    .execute();

  await schema
    .createTable('signInCounts')
    .addColumn('key', 'text', primary)
    .addColumn('count', 'integer', required)
    .addColumn('expiresAt', 'text', required)
    .execute();

  await schema
    .createTable('deletedIdentities')
    .addColumn('identityHash', 'text', primary)
    .addColumn('expiresAt', 'text', required)
    .execute();

  await schema
    .createTable('jobs')
    .addColumn('name', 'text', primary)
    .addColumn('dueAt', 'text', required)
    .addColumn('heldUntil', 'text', required)
    .execute();
}
