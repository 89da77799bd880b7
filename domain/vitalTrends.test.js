import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pointOf, readingsWithChanges, trendOf, trendWithChanges } from './vitalTrends.js';

const weight = (id, day, value) => ({
  id,
  type: 'weight',
  value,
  measuredAt: new Date(Date.UTC(2026, 0, day)).toISOString(),
});
const trendFor = (readings) => trendOf(readings.map((reading) => pointOf(reading)));
const stored = [weight('a', 1, 60), weight('b', 2, 62), weight('c', 3, 64)];

test('unsent additions, edits and deletions change a short trend and its statistics', () => {
  const changes = [weight('a', 4, 61), { ...stored[1], deleted: true }, weight('d', 5, 70)];
  const { points, statistics } = trendWithChanges(trendFor(stored), changes, -Infinity);
  assert.deepEqual(
    points.map(({ id }) => id),
    ['c', 'a', 'd'],
  );
  assert.deepEqual(statistics, [{ count: 3, min: 61, max: 70, mean: 65 }]);
});

test('a change that the server already has, or from before the range, adds no point', () => {
  const changes = [stored[2], weight('old', -30, 50)];
  assert.equal(trendWithChanges(trendFor(stored), changes, Date.UTC(2026, 0, 1)).count, 3);
});

test('a thinned trend keeps the statistics of every reading', () => {
  const many = Array.from({ length: 900 }, (_, day) => weight(`r${day}`, day, 60 + (day % 3)));
  const trend = trendWithChanges(trendFor(many), [weight('new', 901, 61)], -Infinity);
  assert.ok(trend.points.length < 200);
  assert.equal(trend.points.at(-1).id, 'new');
  assert.deepEqual(trend.statistics, [{ count: 900, min: 60, max: 62, mean: 61 }]);
});

test('a list shows each reading once, newest first', () => {
  const list = readingsWithChanges(stored, [weight('a', 9, 59)]);
  assert.deepEqual(
    list.map(({ value }) => value),
    [59, 64, 62],
  );
});
