// Says which published items hold each gram. Items are numbered in order of publication. A row of
// `contentGrams` covers one gram in one block of numbers, with one character for each item, so
// the table stays small and a save rewrites only short rows that lie together.
import { sql } from 'kysely';
import { inChunks } from '../../database/queries.js';
import { lock } from '../../database/transaction.js';
import { gramsOfSearch, gramsOfText } from './grams.js';

const BLOCK_SIZE = 1024;
const FIRST_MARK = 0x100;
// A text with more would hold up other writes. It gets one gram that every search accepts.
const MOST_GRAMS = 8000;
const ANY = '';

const blockOf = (number) => Math.floor(number / BLOCK_SIZE);
const markOf = (number) => String.fromCharCode(FIRST_MARK + (number % BLOCK_SIZE));
const numberOf = (block, mark) => block * BLOCK_SIZE + mark.charCodeAt(0) - FIRST_MARK;
const without = (grams, others) => [...grams].filter((gram) => !others.has(gram));

function storedGrams(text) {
  const grams = gramsOfText(text);
  return grams.size > MOST_GRAMS ? new Set([ANY]) : grams;
}

/** `latestAt` is a running maximum, since the servers' clocks may differ. */
const entryAfter = (last, { id, publishedAt }) => ({
  number: last ? last.number + 1 : 0,
  contentId: id,
  latestAt: last?.latestAt > publishedAt ? last.latestAt : publishedAt,
});

async function numberItem(trx, item) {
  const entries = trx.selectFrom('contentNumbers').selectAll();
  const own = await entries.where('contentId', '=', item.id).executeTakeFirst();
  if (own) return own.number;
  const last = await entries.orderBy('number', 'desc').limit(1).executeTakeFirst();
  const entry = entryAfter(last, item);
  await trx.insertInto('contentNumbers').values(entry).execute();
  return entry.number;
}

async function addMarks(trx, block, marksByGram) {
  for (const chunk of inChunks(marksByGram)) {
    await trx
      .insertInto('contentGrams')
      .values(chunk.map(([gram, marks]) => ({ gram, block, marks })))
      .onConflict((clash) =>
        clash
          .columns(['gram', 'block'])
          .doUpdateSet({ marks: sql`"contentGrams"."marks" || excluded."marks"` }),
      )
      .execute();
  }
}

async function removeMark(trx, block, mark, grams) {
  for (const chunk of inChunks(grams)) {
    const inChunk = (eb) => eb('gram', 'in', chunk).and('block', '=', block);
    await trx.deleteFrom('contentGrams').where(inChunk).where('marks', '=', mark).execute();
    await trx
      .updateTable('contentGrams')
      .set({ marks: sql`replace("marks", ${mark}, '')` })
      .where(inChunk)
      .execute();
  }
}

export const publishedTexts = (db) =>
  db
    .selectFrom('content')
    .select(['id', 'publishedAt', 'searchText'])
    .where('publishedAt', 'is not', null);

/** Call it with an item's next row, before that is stored. Only the difference is written. */
export async function updateSearchIndex(trx, item) {
  const stored = await publishedTexts(trx).where('id', '=', item.id).executeTakeFirst();
  const texts = [stored?.searchText ?? '', item.publishedAt ? item.searchText : ''];
  if (texts[0] === texts[1]) return;
  const [before, after] = texts.map(storedGrams);
  await lock(trx, 'search index');
  const number = await numberItem(trx, item);
  const [block, mark] = [blockOf(number), markOf(number)];
  await removeMark(trx, block, mark, without(before, after));
  const added = without(after, before).map((gram) => [gram, mark]);
  await addMarks(trx, block, added);
}

export async function rebuildSearchIndex(trx) {
  for (const table of ['contentGrams', 'contentNumbers']) await trx.deleteFrom(table).execute();
  const heads = publishedTexts(trx).clearSelect().select(['id', 'publishedAt']);
  const entries = [];
  for (const head of await heads.orderBy('publishedAt').execute()) {
    entries.push(entryAfter(entries.at(-1), head));
  }
  for (const [block, members] of inChunks(entries, BLOCK_SIZE).entries()) {
    await trx.insertInto('contentNumbers').values(members).execute();
    const marks = new Map();
    for (const { contentId, number } of members) {
      const item = await publishedTexts(trx).where('id', '=', contentId).executeTakeFirst();
      const mark = markOf(number);
      for (const gram of storedGrams(item.searchText)) {
        if (!marks.get(gram)?.push(mark)) marks.set(gram, [mark]);
      }
    }
    const joined = [...marks].map(([gram, list]) => [gram, list.join('')]);
    await addMarks(trx, block, joined);
  }
}

function numbersInBlock(rows, block, grams) {
  const marksOf = (gram) => rows.find((row) => row.gram === gram)?.marks ?? '';
  const [fewest, ...others] = grams.map(marksOf).sort((a, b) => a.length - b.length);
  const shared = [...fewest].filter((mark) => others.every((marks) => marks.includes(mark)));
  return [...shared, ...marksOf(ANY)].map((mark) => numberOf(block, mark)).sort((a, b) => b - a);
}

/**
 * The `ids` of the newest `most` items that may hold every word. If there may be more, none of
 * them was published after `othersUpTo`.
 */
export async function findCandidates(db, search, most) {
  const grams = [...gramsOfSearch(search)];
  const rows = await db
    .selectFrom('contentGrams')
    .selectAll()
    .where('gram', 'in', [...grams, ANY])
    .execute();
  const numbers = [];
  for (const block of [...new Set(rows.map((row) => row.block))].sort((a, b) => b - a)) {
    const inBlock = rows.filter((row) => row.block === block);
    if (numbers.length < most) numbers.push(...numbersInBlock(inBlock, block, grams));
  }
  if (numbers.length === 0) return { ids: [] };
  const entries = await db
    .selectFrom('contentNumbers')
    .select(['contentId', 'latestAt'])
    .where('number', 'in', numbers.slice(0, most))
    .orderBy('number')
    .execute();
  const ids = entries.map((entry) => entry.contentId);
  return numbers.length < most ? { ids } : { ids, othersUpTo: entries[0].latestAt };
}
