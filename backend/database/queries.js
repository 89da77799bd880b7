import { sql } from 'kysely';
import { invalid } from '../http/errors.js';
import { isStorable } from '../http/schemas.js';

export const nowIso = (offsetMs = 0) => new Date(Date.now() + offsetMs).toISOString();

const badCursor = () => invalid({ cursor: 'This page marker is not valid.' });
const isKeyValue = (value) =>
  Number.isFinite(value) || (typeof value === 'string' && isStorable(value));

function readCursor(cursor, length) {
  let values;
  try {
    values = JSON.parse(Buffer.from(cursor, 'base64url'));
  } catch {
    throw badCursor();
  }
  if (!Array.isArray(values) || values.length !== length || !values.every(isKeyValue)) {
    throw badCursor();
  }
  return values;
}

/** Keyset pagination. `keys` are selected, never null, and end with a unique column. */
export async function paginate(query, { limit, cursor }, keys, direction = 'desc') {
  let ordered = keys.reduce((sorted, key) => sorted.orderBy(key, direction), query);
  if (cursor) {
    const columns = sql`(${sql.join(keys.map((key) => sql.ref(key)))})`;
    const last = sql`(${sql.join(readCursor(cursor, keys.length))})`;
    ordered = ordered.where(columns, direction === 'desc' ? '<' : '>', last);
  }
  // PostgreSQL sorts every row if it expects under a page of them, as it does without statistics
  // or when most people have few. Given a subquery, it plans for a tenth, and follows the index.
  const rows = await ordered
    .limit(sql`(select ${sql.lit(limit + 1)})`)
    .execute()
    .catch((error) => {
      // Class 22 is PostgreSQL refusing a value that does not fit the column's type.
      throw cursor && error.code?.startsWith('22') ? badCursor() : error;
    });
  if (rows.length <= limit) return { items: rows, nextCursor: null };
  const values = keys.map((key) => rows[limit - 1][key.split('.').at(-1)]);
  const nextCursor = Buffer.from(JSON.stringify(values)).toString('base64url');
  return { items: rows.slice(0, limit), nextCursor };
}

export const searchWords = (search) => search.toLowerCase().match(/\S+/g)?.slice(0, 10) ?? [''];

/** A condition: every word of `search` is in the column, which is stored in lower case. */
export function containsWords(column, search) {
  const tests = searchWords(search).map((word) => {
    const escaped = word.replace(/[!%_\\]/g, '!$&');
    const test = sql`${sql.ref(column)} like ${`%${escaped}%`}`;
    // PostgreSQL works an ESCAPE clause out anew for every row.
    return escaped === word ? test : sql`${test} escape '!'`;
  });
  // PostgreSQL expects a bare LIKE to match next to nothing, and would read every row to sort.
  return sql`coalesce(${sql.join(tests, sql` and `)}, false)`;
}

/** Splits a long list, so that no statement passes an engine's limit on parameters. */
export function inChunks(items, size = 1000) {
  const count = Math.ceil(items.length / size);
  return Array.from({ length: count }, (_, index) => items.slice(index * size, (index + 1) * size));
}
