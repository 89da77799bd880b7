import { conflict } from '../http/errors.js';

/** Inserts a row whose id the client may have made. A repeat gives back the stored row. */
export async function insertOnce(trx, table, row, ownerColumn) {
  const { numInsertedOrUpdatedRows } = await trx
    .insertInto(table)
    .values(row)
    .onConflict((clash) => clash.column('id').doNothing())
    .executeTakeFirst();
  if (numInsertedOrUpdatedRows > 0) return { created: true, row };
  const stored = await trx
    .selectFrom(table)
    .selectAll()
    .where('id', '=', row.id)
    .executeTakeFirst();
  if (stored?.[ownerColumn] !== row[ownerColumn]) throw conflict('This id is already in use.');
  return { created: false, row: stored };
}
