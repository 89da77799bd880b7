import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { summarise, thinSeries } from './series.js';

const LIMIT = 24;
const value = fc.integer({ min: 30, max: 260 });
const series = fc
  .array(fc.tuple(fc.nat(1e12), value, value, fc.nat(7)), { maxLength: 400, size: 'max' })
  .map((rows) =>
    rows
      .map(([time, high, low, dice]) => ({ time, values: [high, low], critical: dice === 0 }))
      .sort((a, b) => a.time - b.time),
  );
const forAnySeries = (check) =>
  fc.assert(
    fc.property(series, (points) => check(points, thinSeries(points, LIMIT))),
    { seed: 20260301 },
  );

test('statistics cover every number, zero included', () => {
  assert.deepEqual(summarise([0, 900, 1500]), { count: 3, min: 0, max: 1500, mean: 800 });
  assert.equal(summarise([]), null);
});

test('thinning keeps both ends and the extremes of each line', () => {
  forAnySeries((points, thinned) => {
    assert.equal(thinned[0], points[0]);
    assert.equal(thinned.at(-1), points.at(-1));
    for (const line of [0, 1]) {
      const [all, kept] = [points, thinned].map((of) => summarise(of.map((p) => p.values[line])));
      assert.deepEqual([kept?.min, kept?.max], [all?.min, all?.max]);
    }
  });
});

test('thinning keeps every critical point up to the limit, and some beyond it', () => {
  forAnySeries((points, thinned) => {
    const [all, kept] = [points, thinned].map((of) => of.filter((point) => point.critical).length);
    assert.ok(all <= LIMIT ? kept === all : kept > 0);
  });
});

test('thinning bounds the number of points and keeps their order', () => {
  forAnySeries((points, thinned) => {
    assert.ok(thinned.length <= 2 * LIMIT + 2);
    assert.ok(thinned.every((point, at) => at === 0 || thinned[at - 1].time <= point.time));
  });
});
