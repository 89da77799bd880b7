import { applyProgress, NO_PROGRESS, summariseProgress } from '../../../domain/progress.js';
import { nowIso } from '../../database/queries.js';
import { lock } from '../../database/transaction.js';

const CLOCK_ALLOWANCE_MS = 5 * 60_000;

const stateOf = (row) => (row ? { ...row, watched: JSON.parse(row.watched) } : NO_PROGRESS);

/** `isLessonDone` as a condition on `contentProgress as mark`. */
export const markIsDone = (eb) =>
  eb('mark.finished', '=', 1).or('mark.understoodAt', 'is not', null);

/** `finished` is stored, so that a doctor adding a paragraph does not undo it. */
export function presentProgress(row, length) {
  const { position, watched, at } = stateOf(row);
  return {
    opened: Boolean(row),
    position: Math.min(position, length),
    fraction: summariseProgress({ watched }, length).fraction,
    finished: Boolean(row?.finished),
    watched,
    at,
    understoodAt: row?.understoodAt ?? null,
    askedAt: row?.askedAt ?? null,
  };
}

async function change(trx, userId, contentId, changesFor) {
  await lock(trx, `progress ${userId}`);
  const row = await trx
    .selectFrom('contentProgress')
    .selectAll()
    .where((eb) => eb.and({ userId, contentId }))
    .executeTakeFirst();
  const changes = { ...changesFor(row), touchedAt: nowIso() };
  const authorId = trx.selectFrom('content').select('authorId').where('id', '=', contentId);
  return trx
    .insertInto('contentProgress')
    .values({ userId, contentId, authorId, position: 0, finished: 0, watched: '[]', ...changes })
    .onConflict((clash) => clash.columns(['userId', 'contentId']).doUpdateSet(changes))
    .returningAll()
    .executeTakeFirst();
}

export function recordProgress(trx, userId, { id, kind, length }, update) {
  // A phone whose clock is far ahead would otherwise pin the position for good.
  const at = update.at > nowIso(CLOCK_ALLOWANCE_MS) ? nowIso() : update.at;
  const isText = kind === 'article' || kind === 'experience';
  const block = Math.min(Math.floor(update.position), length - 1);
  const position = isText ? block : update.position;
  const watched = update.watched ?? (isText && at ? [[0, block + 1]] : []);
  return change(trx, userId, id, (row) => {
    const next = applyProgress(stateOf(row), { position, watched, at }, length);
    const finished = row?.finished || summariseProgress(next, length).finished;
    return { ...next, watched: JSON.stringify(next.watched), finished: finished ? 1 : 0 };
  });
}

export const markUnderstood = (trx, userId, contentId) =>
  change(trx, userId, contentId, () => ({ understoodAt: nowIso() }));

/** For the consultation that carries an item. Check `requireVisible` first. */
export const markAsked = (trx, userId, contentId) =>
  change(trx, userId, contentId, () => ({ askedAt: nowIso() }));
