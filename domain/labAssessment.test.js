import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { assessLabItem } from './labAssessment.js';
import { LAB_TESTS, labTest } from './labCatalog.js';
import { changeBetween, summariseResults, testKeyOf } from './labTrend.js';

const assess = (code, value, extra) =>
  assessLabItem({ code, value, unit: labTest(code).defaultUnit, ...extra });
const levels = (code, values, extra) => values.map((value) => assess(code, value, extra).level);

const anyResult = fc.record({
  entry: fc.constantFrom(...LAB_TESTS),
  value: fc.nat(120_000).map((hundredths) => hundredths / 100),
});

test('potassium is critical from 6.0 up and from 2.5 down', () => {
  assert.deepEqual(levels('potassium', [2.4, 2.5, 6.0, 6.4]), Array(4).fill('critical'));
  assert.equal(assess('potassium', 6.4).summary, 'Potassium 6.4 mmol/L');
});

test('potassium 5.5 to under 6.0, and over 2.5 to 3.0, is advisory', () => {
  assert.deepEqual(levels('potassium', [2.51, 2.9, 3.0, 5.5, 5.99]), Array(5).fill('advisory'));
  assert.deepEqual(levels('potassium', [3.01, 5.49]), ['none', 'none']);
});

test('only potassium of 6.5 or more is an emergency', () => {
  assert.equal(assess('potassium', 6.5).emergency, true);
  assert.equal(assess('potassium', 6.49).emergency, false);
  assert.equal(assess('potassium', 7, { sign: '<' }).emergency, false);
  assert.equal(assess('sodium', 170).emergency, false);
});

test('haemoglobin 10.5 and 6.0 g/dL are not critical, and 5.9 g/dL is', () => {
  const found = levels('hemoglobin', [10.5, 6.0, 5.9], { unit: 'g/dL' });
  assert.deepEqual(found, ['none', 'advisory', 'critical']);
});

test('haemoglobin 60 to 70 g/L is advisory', () => {
  assert.deepEqual(levels('hemoglobin', [60, 70, 71]), ['advisory', 'advisory', 'none']);
});

test('haemoglobin <60 g/L is critical and keeps its sign', () => {
  const { level, summary } = assess('hemoglobin', 60, { sign: '<' });
  assert.deepEqual([level, summary], ['critical', 'Haemoglobin <60 g/L']);
});

test('every fixed limit counts its own bound only where the catalog says so', () => {
  for (const { code, critical = {} } of LAB_TESTS) {
    for (const [kind, bound] of Object.entries(critical)) {
      const outwards = ['atMost', 'below'].includes(kind) ? -0.001 : 0.001;
      const found = levels(code, [bound - outwards, bound, bound + outwards]);
      const expected = [false, kind.startsWith('at'), true];
      assert.deepEqual(
        found.map((level) => level === 'critical'),
        expected,
        `${code} ${kind}`,
      );
    }
  }
});

test('<x never trips a high limit, nor >x a low one', () => {
  fc.assert(
    fc.property(anyResult, ({ entry, value }) => {
      assert.doesNotMatch(assess(entry.code, value, { sign: '<' }).note ?? '', /high|above/);
      assert.doesNotMatch(assess(entry.code, value, { sign: '>' }).note ?? '', /low/);
    }),
    { seed: 2 },
  );
});

test('a printed range never moves a limit, and free text never alerts', () => {
  fc.assert(
    fc.property(anyResult, fc.nat(2000), ({ entry, value }, refHigh) => {
      const { code, name, defaultUnit: unit } = entry;
      assert.deepEqual(assess(code, value, { refLow: 0, refHigh }), assess(code, value));
      assert.equal(assessLabItem({ code: null, name, value, unit }).level, 'none');
    }),
    { seed: 3 },
  );
});

test('values with a sign are left out of the mean and of the change', () => {
  const results = [{ value: 4.1, date: '2026-01-05' }, { value: 4.3 }, { value: 9, sign: '>' }];
  assert.equal(summariseResults(results).max, 4.3);
  assert.equal(summariseResults(results).count, 2);
  assert.deepEqual(changeBetween(results[0], results[1]), { amount: 0.2, since: '2026-01-05' });
  assert.equal(changeBetween(results[1], results[2]), null);
});

test('free text shares a curve only with the same name and unit', () => {
  const key = (name, unit) => testKeyOf({ code: null, name, unit });
  assert.equal(key('BK virus', 'IU/mL'), key('bk VIRUS', 'iu / ml'));
  assert.notEqual(key('BK virus', 'IU/mL'), key('BK virus', 'copies/mL'));
  assert.notEqual(key('potassium', 'mmol/L'), 'potassium');
});
