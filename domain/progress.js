// Positions and ranges count seconds in a video and blocks in an article.
export const FINISHED_FRACTION = 0.9;
export const MAX_RANGES = 500;

export const NO_PROGRESS = { position: 0, watched: [], at: null };

const clamp = (value, max) => Math.min(Math.max(value, 0), max);
const rangeLength = ([from, to]) => to - from;

/** Sorted ranges inside the item that neither touch nor overlap. */
export function mergeRanges(ranges, length) {
  const sorted = ranges
    .map(([from, to]) => [clamp(from, length), clamp(to, length)])
    .filter(([from, to]) => to > from)
    .sort((a, b) => a[0] - b[0]);
  const merged = [];
  for (const range of sorted) {
    const last = merged[merged.length - 1];
    if (last && range[0] <= last[1]) last[1] = Math.max(last[1], range[1]);
    else merged.push(range);
  }
  if (merged.length <= MAX_RANGES) return merged;
  // Dropping the shortest bounds the record without crediting anything unseen.
  const longest = merged.sort((a, b) => rangeLength(b) - rangeLength(a)).slice(0, MAX_RANGES);
  return longest.sort((a, b) => a[0] - b[0]);
}

/** The latest `at` (an ISO instant in UTC) sets the position; `watched` always adds. */
export function applyProgress(current, update, length) {
  const latest = current.at === null || (update.at !== null && update.at >= current.at);
  const { position, at } = latest ? update : current;
  return {
    position: clamp(position, length),
    watched: mergeRanges([...current.watched, ...(update.watched ?? [])], length),
    at,
  };
}

export function summariseProgress({ watched }, length) {
  const seen = mergeRanges(watched, length).reduce((sum, range) => sum + rangeLength(range), 0);
  const fraction = length > 0 ? Math.round((seen / length) * 10000) / 10000 : 0;
  return { fraction, finished: fraction >= FINISHED_FRACTION };
}

export const isLessonDone = (progress) => progress.finished || Boolean(progress.understoodAt);

/** Takes each lesson's progress, in order. `position` is the first lesson not yet done. */
export function courseProgress(lessons) {
  const done = lessons.filter(isLessonDone).length;
  const next = lessons.findIndex((lesson) => !isLessonDone(lesson));
  return {
    position: Math.max(next, 0),
    fraction: lessons.length > 0 ? done / lessons.length : 0,
    finished: lessons.length > 0 && next === -1,
  };
}

export const LEARNER_STATES = {
  notOpened: 'Not opened',
  started: 'Started',
  finished: 'Finished',
  understood: 'Understood',
  asked: 'Asked a question',
};

/** Of "understood" and "asked", the later one stands. */
export function learnerState(progress) {
  if (!progress) return 'notOpened';
  const { askedAt, understoodAt, finished } = progress;
  if (askedAt && (!understoodAt || askedAt >= understoodAt)) return 'asked';
  if (understoodAt) return 'understood';
  return finished ? 'finished' : 'started';
}
