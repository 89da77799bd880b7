import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { assessVital, findPreviousReading, readVitalForm, validateVital } from './vitals.js';

const HOUR = 3_600_000;
const now = Date.parse('2026-03-10T08:00:00Z');
const ago = (ms) => new Date(now - ms).toISOString();
const bp = (systolic, diastolic) => ({ type: 'bp', systolic, diastolic, measuredAt: ago(0) });
const single = (type, value, age = 0) => ({ type, value, measuredAt: ago(age) });
const weight = (value, age) => single('weight', value, age);
const level = (...given) => assessVital(...given).level;
const refused = (reading) => Object.keys(validateVital(reading, now));

test('180/90 and 150/110 are critical and 179/109 is not', () => {
  assert.equal(level(bp(180, 90)), 'critical');
  assert.equal(level(bp(150, 110)), 'critical');
  assert.equal(level(bp(179, 109)), 'none');
  assert.equal(assessVital(bp(190, 100)).summary, 'Blood pressure 190/100 mmHg');
});

test('a pulse of 39 or 131 is critical and 40 or 130 is not', () => {
  const levels = [39, 40, 130, 131].map((pulse) => level(single('heartRate', pulse)));
  assert.deepEqual(levels, ['critical', 'none', 'none', 'critical']);
});

test('systolic 90 or lower is an advisory that says the doctor was not alerted', () => {
  assert.equal(level(bp(90, 60)), 'advisory');
  assert.match(assessVital(bp(90, 60)).note, /faint or unwell.*not alerted/);
  assert.equal(level(bp(91, 60)), 'none');
});

test('a gain or loss above 2 kg is critical and exactly 2 kg is not', () => {
  assert.equal(level(weight(64.4), weight(62.4, HOUR)), 'none');
  assert.equal(level(weight(62.4), weight(64.4, HOUR)), 'none');
  assert.equal(level(weight(64.401), weight(62.4, HOUR)), 'critical');
  assert.equal(level(weight(62.3), weight(64.4, HOUR)), 'critical');
  assert.equal(level(weight(200)), 'none');
});

test('a weight exactly 24 hours earlier counts and an older one does not', () => {
  assert.equal(level(weight(70), weight(60, 24 * HOUR)), 'critical');
  assert.equal(level(weight(70), weight(60, 24 * HOUR + 1)), 'none');
});

test('a loss on haemodialysis still alerts and says so', () => {
  const found = assessVital(weight(70), weight(72.6, 5 * HOUR), { dialysisType: 'hemo' });
  assert.equal(found.level, 'critical');
  assert.equal(found.summary, 'Weight 70 kg, down 2.6 kg within 24 hours, on haemodialysis');
  assert.equal(found.onHaemodialysis, true);
});

test('the previous reading is chosen by measuring time, not by order of entry', () => {
  const others = [weight(61, 9 * HOUR), weight(62, 5 * HOUR), weight(63, HOUR), bp(120, 80)];
  assert.equal(findPreviousReading(weight(70, 2 * HOUR), others).value, 62);
  assert.equal(findPreviousReading(weight(70, 10 * HOUR), others), undefined);
});

test('each range accepts its ends and refuses what lies beyond', () => {
  const ranges = { heartRate: [20, 250], weight: [20, 250], urineOutput: [0, 6000] };
  for (const [type, [min, max]] of Object.entries(ranges)) {
    const results = [min - 1, min, max, max + 1].map((value) => refused(single(type, value)));
    assert.deepEqual(results, [['value'], [], [], ['value']], type);
  }
  assert.deepEqual([bp(50, 30), bp(260, 160)].flatMap(refused), []);
  assert.deepEqual(refused(bp(49, 29)), ['systolic', 'diastolic']);
  assert.deepEqual(refused(bp(261, 161)), ['systolic', 'diastolic']);
});

test('diastolic at or above systolic is refused at diastolic', () => {
  assert.deepEqual([bp(120, 130), bp(120, 120)].map(refused), [['diastolic'], ['diastolic']]);
});

test('a refused 270/150 says to measure again and get emergency help', () => {
  assert.match(validateVital(bp(270, 150), now).systolic, /Measure again.*emergency help now/);
});

test('a future time, an unreadable time and a long note are refused', () => {
  assert.deepEqual(refused(weight(70, -1)), ['measuredAt']);
  assert.deepEqual(refused({ ...weight(70), measuredAt: 'soon' }), ['measuredAt']);
  assert.deepEqual(refused({ ...weight(70), note: 'x'.repeat(501) }), ['note']);
});

test('the form reads zero urine as a reading and a blank as missing', () => {
  const read = (value) => readVitalForm(single('urineOutput', value), now);
  assert.deepEqual(read('0').fields, {});
  assert.equal(read('1.500').reading.value, 1500);
  assert.deepEqual(read('').fields, { value: 'Enter a number.' });
});

test('the weight rule agrees with whole-gram arithmetic', () => {
  const grams = fc.integer({ min: 23_000, max: 247_000 });
  const change = fc.constantFrom(-2001, -2000, -1999, 0, 1999, 2000, 2001);
  fc.assert(
    fc.property(grams, change, (before, by) => {
      const found = level(weight((before + by) / 1000), weight(before / 1000, HOUR));
      return found === (Math.abs(by) > 2000 ? 'critical' : 'none');
    }),
    { seed: 20260301, numRuns: 1000 },
  );
});
