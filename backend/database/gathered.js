import DataLoader from 'dataloader';
import { prepared } from './prepared.js';

// A few lengths, so that each statement is used often enough to keep its plan.
const KEY_COUNTS = [1, 4, 16, 32];

/**
 * Gives a function of one input. The calls of one turn of the event loop become one call of
 * `work(inputs)`, which returns a result or an Error for each. Nothing is remembered.
 */
export function gathered(work, maxBatchSize) {
  const loader = new DataLoader(work, {
    cache: false,
    maxBatchSize,
    batchScheduleFn: setImmediate,
  });
  return (input) => loader.load(input);
}

/** Gives `(key) => row`, or with `many` its rows. `build(db, keys)` selects each row's own as `key`. */
export function gatheredLookUp(db, build, { many = false } = {}) {
  const queries = KEY_COUNTS.map((length) =>
    prepared((db, keys) =>
      build(
        db,
        Array.from({ length }, (_, at) => keys[at]),
      ),
    ),
  );
  return gathered(async (keys) => {
    const size = KEY_COUNTS.findIndex((count) => count >= keys.length);
    const padded = Array.from({ length: KEY_COUNTS[size] }, (_, at) => keys[at] ?? keys[0]);
    const { rows } = await queries[size](db, padded);
    return keys.map((key) => rows[many ? 'filter' : 'find']((row) => row.key === key));
  }, KEY_COUNTS.at(-1));
}
