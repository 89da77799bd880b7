import { sql } from 'kysely';
import { containsWords, searchWords } from '../../database/queries.js';
import { searchForm } from './grams.js';
import { findCandidates } from './searchIndex.js';

// Enough to fill a first page, even when a filter passes over some of them.
const MOST_CANDIDATES = 200;

/** A condition on `content`. The index says which texts are worth reading, and the text decides. */
export async function matchingSearch(db, q, { withDrafts }) {
  const search = searchWords(searchForm(q)).join(' ');
  const inText = containsWords('searchText', search);
  if (withDrafts || search === '') return inText;

  const { ids, othersUpTo } = await findCandidates(db, search, MOST_CANDIDATES);
  if (ids.length === 0) return sql`false`;
  const isCandidate = sql`"content"."id" in (${sql.join(ids)})`;
  // Without CASE, PostgreSQL may read each text before it looks at the id.
  const readIf = (test) => sql`case when ${test} then ${inText} else false end`;
  return othersUpTo
    ? readIf(sql`"content"."publishedAt" <= ${othersUpTo} or ${isCandidate}`)
    : sql`${isCandidate} and ${readIf(isCandidate)}`;
}
