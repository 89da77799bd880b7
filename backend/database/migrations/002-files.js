import { primary, required, userReference } from '../columns.js';

export async function up({ schema }) {
  await schema
    .createTable('files')
    .addColumn('key', 'text', primary)
    .addColumn('ownerId', 'text', userReference)
    .addColumn('mimeType', 'text', required)
    .addColumn('name', 'text', required)
    .addColumn('size', 'bigint', required)
    .addColumn('createdAt', 'text', required)
    .execute();
  await schema.createIndex('filesByOwner').on('files').column('ownerId').execute();

  await schema
    .createTable('fileUses')
    .addColumn('useType', 'text', required)
    .addColumn('useId', 'text', required)
    .addColumn('fileKey', 'text', (column) => column.notNull().references('files.key'))
    .addColumn('position', 'integer', required)
    .addPrimaryKeyConstraint('fileUsesKey', ['useType', 'useId', 'fileKey'])
    .execute();
  await schema.createIndex('fileUsesByFile').on('fileUses').column('fileKey').execute();
}
