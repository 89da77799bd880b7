import { required } from '../columns.js';

const fileOrNothing = (column) => column.references('files.key').onDelete('set null');

export async function up({ schema }) {
  await schema
    .createTable('videos')
    .addColumn('key', 'text', (column) =>
      column.primaryKey().notNull().references('files.key').onDelete('cascade'),
    )
    .addColumn('state', 'text', required)
    .addColumn('reason', 'text')
    .addColumn('durationSeconds', 'double precision')
    .addColumn('width', 'integer')
    .addColumn('height', 'integer')
    .addColumn('size', 'bigint', required)
    .addColumn('coverKey', 'text', fileOrNothing)
    .addColumn('sourceKey', 'text', fileOrNothing)
    .addColumn('method', 'text', required)
    .addColumn('faults', 'integer', (column) => column.notNull().defaultTo(0))
    .addColumn('createdAt', 'text', required)
    .execute();
  await schema.createIndex('videosByState').on('videos').columns(['state', 'createdAt']).execute();
}
