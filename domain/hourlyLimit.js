import { HOUR_MS } from './calendar.js';

/** Milliseconds until one more is allowed, given the instants of the earlier ones. */
export function waitBeforeNext(earlier, perHour, now) {
  const newestFirst = earlier.map((instant) => Date.parse(instant)).sort((a, b) => b - a);
  const blocking = newestFirst[perHour - 1];
  return blocking === undefined ? 0 : Math.max(0, blocking + HOUR_MS - now);
}
