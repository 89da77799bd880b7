// A chart point is { time (ms), values: [one number per line], critical }.

/** `{ count, min, max, mean }`, or null when there are no numbers. */
export function summarise(numbers) {
  if (numbers.length === 0) return null;
  let [min, max, sum] = [Infinity, -Infinity, 0];
  for (const number of numbers) {
    min = Math.min(min, number);
    max = Math.max(max, number);
    sum += number;
  }
  // Rounding in the sum must not carry the mean outside the extremes.
  const mean = Math.min(max, Math.max(min, sum / numbers.length));
  return { count: numbers.length, min, max, mean };
}

function splitByTime(points, slices) {
  const start = points[0].time;
  const span = points[points.length - 1].time - start + 1;
  const groups = Array.from({ length: slices }, () => []);
  for (const point of points) {
    groups[Math.floor(((point.time - start) / span) * slices)].push(point);
  }
  return groups.filter((group) => group.length > 0);
}

function extremesOf(points) {
  if (points.length === 0) return [];
  return points[0].values.flatMap((_, line) => [
    points.reduce((low, point) => (point.values[line] < low.values[line] ? point : low)),
    points.reduce((high, point) => (point.values[line] > high.values[line] ? point : high)),
  ]);
}

/**
 * Thins points in time order to at most `2 × limit + 2`. It keeps the first and last, and each
 * line's lowest and highest in every slice of time. Every critical point stays, unless there are
 * more than `limit` of them: then each slice keeps its most extreme critical points.
 */
export function thinSeries(points, limit) {
  if (points.length <= limit) return points;
  const slices = Math.max(1, Math.floor(limit / (2 * points[0].values.length)));
  const groups = splitByTime(points, slices);
  const criticalOf = (group) => group.filter((point) => point.critical);
  const critical = criticalOf(points);
  const kept = new Set([
    points[0],
    points[points.length - 1],
    ...groups.flatMap(extremesOf),
    ...(critical.length <= limit ? critical : groups.map(criticalOf).flatMap(extremesOf)),
  ]);
  return points.filter((point) => kept.has(point));
}
