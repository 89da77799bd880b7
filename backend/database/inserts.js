import { conflict } from '../http/errors.js';
import { compiledOnce } from './prepared.js';
import { inChunks } from './queries.js';
import { dispatch } from './transaction.js';

export const ROWS_PER_INSERT = 32;

const shapes = new Map();

const always = (insert) => insert;
const unlessStored = (insert) =>
  insert.onConflict((clash) => clash.column('id').doNothing()).returning('id');

function compileInsert(trx, table, rows, finish) {
  const columns = Object.keys(rows[0]);
  const shape = `${table} ${finish.name} ${rows.length} ${columns}`;
  if (!shapes.has(shape)) {
    const blanks = rows.map(() => Object.fromEntries(columns.map((name) => [name, null])));
    shapes.set(
      shape,
      compiledOnce((db) => finish(db.insertInto(table).values(blanks))),
    );
  }
  const parameters = [];
  for (const row of rows) for (const name of columns) parameters.push(row[name] ?? null);
  return { ...shapes.get(shape)(trx), parameters };
}

/** Dispatches the insert of any number of rows. Each has the first one's columns. */
export async function addRows(trx, table, rows) {
  for (const chunk of inChunks(rows, ROWS_PER_INSERT)) {
    await dispatch(trx, compileInsert(trx, table, chunk, always));
  }
}

async function outcomeOfRepeat(trx, table, row, ownerColumn) {
  const stored = await trx
    .selectFrom(table)
    .selectAll()
    .where('id', '=', row.id)
    .executeTakeFirst();
  if (stored?.[ownerColumn] !== row[ownerColumn]) return conflict('This id is already in use.');
  return { created: false, row: stored };
}

/** `insertOnce` for up to ROWS_PER_INSERT rows in one statement. A refusal is returned in place. */
export async function insertEachOnce(trx, table, rows, ownerColumn) {
  const inserted = await trx.executeQuery(compileInsert(trx, table, rows, unlessStored));
  const newIds = new Set(inserted.rows.map(({ id }) => id));
  const outcomes = [];
  for (const row of rows) {
    // Of two rows with one id, only the first went in.
    const created = newIds.delete(row.id);
    outcomes.push(created ? { created, row } : await outcomeOfRepeat(trx, table, row, ownerColumn));
  }
  return outcomes;
}

/** Inserts a row whose id the client may have made. A repeat gives back the stored row. */
export async function insertOnce(trx, table, row, ownerColumn) {
  const [outcome] = await insertEachOnce(trx, table, [row], ownerColumn);
  if (outcome instanceof Error) throw outcome;
  return outcome;
}
