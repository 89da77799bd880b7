import { DAY_MS } from './calendar.js';
import { summarise, thinSeries } from './series.js';
import { VITALS } from './vitals.js';

// About one point for every two pixels of a phone's chart.
const CHART_POINTS = 160;

/** The earliest time in a range of `days`; without `days`, all time. */
export const rangeStart = (days, now) => (days ? Number(now) - days * DAY_MS : -Infinity);

export function pointOf(reading, type = reading.type) {
  return {
    id: reading.id,
    time: Date.parse(reading.measuredAt),
    values: VITALS[type].fields.map(({ name }) => reading[name]),
    critical: Boolean(reading.critical),
  };
}

/** Statistics for each line over all of the points, and a thinned copy of them to draw. */
export function trendOf(points) {
  const lines = points[0]?.values ?? [];
  return {
    count: points.length,
    statistics: lines.map((_, line) => summarise(points.map(({ values }) => values[line]))),
    points: thinSeries(points, CHART_POINTS),
  };
}

/**
 * Lays changes that the server may not have yet over its trend. A change is a whole reading, with
 * `deleted` if it is to go. A thinned trend keeps the server's statistics, which cover more.
 */
export function trendWithChanges(trend, changes, from) {
  if (changes.length === 0) return trend;
  const changed = new Set(changes.map(({ id }) => id));
  const added = changes.filter(({ deleted }) => !deleted).map((reading) => pointOf(reading));
  const points = [
    ...trend.points.filter(({ id }) => !changed.has(id)),
    ...added.filter(({ time }) => time >= from),
  ].sort((a, b) => a.time - b.time);
  return trend.points.length < trend.count ? { ...trend, points } : trendOf(points);
}

/** The same for a list, newest first. */
export function readingsWithChanges(readings, changes) {
  const byId = new Map([...readings, ...changes].map((reading) => [reading.id, reading]));
  return [...byId.values()].sort((a, b) => Date.parse(b.measuredAt) - Date.parse(a.measuredAt));
}
