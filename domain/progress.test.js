import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { seeded } from '../testing/fuzzing.js';
import {
  applyProgress,
  courseProgress,
  learnerState,
  MAX_RANGES,
  mergeRanges,
  NO_PROGRESS,
  summariseProgress,
} from './progress.js';

const second = fc.integer({ min: -20, max: 120 });
const ranges = fc.array(fc.tuple(second, second));
const applyAll = (updates) => updates.reduce((p, u) => applyProgress(p, u, 100), NO_PROGRESS);

test('90% is finished, and replaying or dragging to the end adds nothing', () => {
  const replay = { position: 100, watched: [[0, 89]], at: '2026-01-01T00:00:00.000Z' };
  const replayed = applyAll([replay, replay]);
  assert.deepEqual(summariseProgress(replayed, 100), { fraction: 0.89, finished: false });
  assert.equal(summariseProgress({ watched: [[10, 100]] }, 100).finished, true);
});

test('the fraction is the share of distinct seconds', () => {
  const property = fc.property(ranges, (watched) => {
    const seconds = Array.from({ length: 100 }, (_, at) => at);
    const seen = seconds.filter((at) => watched.some(([from, to]) => from <= at && at < to));
    assert.equal(summariseProgress({ watched }, 100).fraction, seen.length / 100);
  });
  fc.assert(property, { seed: 1 });
});

test('updates give the same result in any order, also when repeated', () => {
  const updates = fc.uniqueArray(
    fc.record({
      position: second,
      watched: ranges,
      at: fc.nat().map((ms) => new Date(ms).toISOString()),
    }),
    { selector: (update) => update.at },
  );
  const property = fc.property(updates, (list) => {
    const result = applyAll(list);
    assert.deepEqual(applyAll([...list].reverse().concat(list)), result);
    assert.ok(result.position >= 0 && result.position <= 100);
  });
  fc.assert(property, { seed: 1 });
});

test('any numbers at all leave the position and the fraction inside the item', () => {
  const number = fc.double({ noNaN: true });
  const update = fc.record({ position: number, watched: fc.array(fc.tuple(number, number)) });
  const property = fc.property(update, fc.nat(14_400), (sent, length) => {
    const next = applyProgress(NO_PROGRESS, { ...sent, at: null }, length);
    const { fraction } = summariseProgress(next, length);
    return next.position >= 0 && next.position <= length && fraction >= 0 && fraction <= 1;
  });
  fc.assert(property, seeded(500));
});

test('thousands of scattered ranges are kept within the limit', () => {
  const scattered = Array.from({ length: 3000 }, (_, at) => [at * 2, at * 2 + 1]);
  assert.equal(mergeRanges(scattered, 6000).length, MAX_RANGES);
});

test('a course points at its first lesson that is not done', () => {
  const lessons = [{ finished: true }, { finished: false }, { understoodAt: 'x' }, {}];
  assert.deepEqual(courseProgress(lessons), { position: 1, fraction: 0.5, finished: false });
});

test('the later of understanding and asking stands', () => {
  assert.equal(learnerState(undefined), 'notOpened');
  assert.equal(learnerState({ finished: false }), 'started');
  assert.equal(learnerState({ understoodAt: '1', askedAt: '2' }), 'asked');
  assert.equal(learnerState({ understoodAt: '2', askedAt: '1' }), 'understood');
});
