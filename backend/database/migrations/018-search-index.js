import { rebuildSearchIndex } from '../../modules/content/searchIndex.js';
import { primary, required } from '../columns.js';

export async function up(db) {
  await db.schema
    .createTable('contentNumbers')
    .addColumn('number', 'integer', primary)
    .addColumn('contentId', 'text', (column) =>
      column.notNull().unique().references('content.id').onDelete('cascade'),
    )
    // No item with this number or a lower one was published later.
    .addColumn('latestAt', 'text', required)
    .execute();

  await db.schema
    .createTable('contentGrams')
    .addColumn('gram', 'text', required)
    .addColumn('block', 'integer', required)
    .addColumn('marks', 'text', required)
    .addPrimaryKeyConstraint('contentGramsKey', ['gram', 'block'])
    .execute();

  await rebuildSearchIndex(db);
}
