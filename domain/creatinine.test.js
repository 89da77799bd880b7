import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { assessCreatinine, creatinineBaseline } from './creatinine.js';
import { calculateEgfr, egfrCategory } from './egfr.js';
import { assessLabItems } from './labAssessment.js';

const TODAY = '2026-06-30';
const result = (standardValue, daysAgo = 0, sign = null) => ({
  standardValue,
  sign,
  date: new Date(Date.parse(TODAY) - daysAgo * 86_400_000).toISOString().slice(0, 10),
});

/** The level of each of a run of monthly results. */
function monthly(values, profile = { stage: 'ckd3' }) {
  const results = values.map((value, index) => result(value, (values.length - index) * 30));
  return results.map(
    (each, index) => assessCreatinine(each, results.slice(0, index), profile)?.level ?? 'none',
  );
}

test('creatinine 100 then 210 alerts', () => {
  assert.deepEqual(monthly([100, 210]), ['none', 'critical']);
  const { detail } = assessCreatinine(result(210), [result(100, 30)], { stage: 'ckd3' });
  assert.equal(detail, '2.1 times the baseline of 100 µmol/L');
});

test('creatinine 400 then 410 alerts once, and again after a fall below 354', () => {
  assert.deepEqual(monthly([400, 410]), ['critical', 'none']);
  assert.deepEqual(monthly([400, 353, 354]), ['critical', 'none', 'critical']);
});

test('at CKD 5 or awaiting a transplant, only a doubling alerts', () => {
  for (const stage of ['ckd5', 'awaitingTransplant']) {
    assert.deepEqual(monthly([400, 800], { stage }), ['none', 'critical']);
  }
});

test('a result up to the transplant date never alerts', () => {
  const profile = { stage: 'postTransplant', transplantDate: result(0, 5).date };
  const levelOf = (daysAgo) => assessCreatinine(result(820, daysAgo), [], profile)?.level;
  assert.deepEqual([6, 5, 4].map(levelOf), [undefined, undefined, 'critical']);
});

test('1.5 times baseline is advisory, and 1.2 times after a transplant', () => {
  const second = (value, stage) => monthly([100, value], { stage })[1];
  assert.deepEqual(
    [149, 150, 199, 200].map((value) => second(value, 'ckd3')),
    ['none', 'advisory', 'advisory', 'critical'],
  );
  assert.deepEqual(
    [119, 120].map((value) => second(value, 'postTransplant')),
    ['none', 'advisory'],
  );
});

test('creatinine never alerts on dialysis, by stage or by dialysis type', () => {
  const profiles = fc.constantFrom(
    { stage: 'dialysis' },
    { stage: 'awaitingTransplant', dialysisType: 'hemo' },
    { stage: 'ckd5', dialysisType: 'peritoneal' },
  );
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 20, max: 3500 })), profiles, (values, profile) =>
      monthly(values, profile).every((level) => level === 'none'),
    ),
    { seed: 4 },
  );
});

test('the baseline is the lower of the week’s lowest and the median of days 8 to 365', () => {
  const year = [result(50, 366), result(100, 365), result(140, 100), result(90, 8)];
  assert.equal(creatinineBaseline(TODAY, year), 100);
  assert.equal(creatinineBaseline(TODAY, [...year, result(95, 7), result(130, 1)]), 95);
  assert.equal(creatinineBaseline(TODAY, [...year, result(130, 1)]), 100);
  assert.equal(creatinineBaseline(TODAY, [result(100, 60), result(120, 30)]), 110);
  assert.equal(creatinineBaseline(TODAY, [result(50, 366), result(40, 3, '<')]), null);
});

test('a graft’s doubling alerts, whatever the results on dialysis or up to the transplant were', () => {
  const former = fc.array(fc.integer({ min: 20, max: 3500 }), { maxLength: 12 });
  fc.assert(
    fc.property(former, fc.boolean(), (values, onDialysis) => {
      const before = values.map((value) => ({ ...result(value, 90), onDialysis }));
      const transplantDate = onDialysis ? null : result(0, 90).date;
      const profile = { stage: 'postTransplant', transplantDate };
      const verdict = assessCreatinine(result(200), [...before, result(100, 30)], profile);
      return verdict?.level === 'critical';
    }),
    { seed: 6 },
  );
});

test('the phone judges a back-dated report only against results up to its date', () => {
  const items = [{ code: 'creatinine', value: 210, unit: 'µmol/L' }];
  const level = (history) => assessLabItems({ date: TODAY, items }, {}, history)[0].level;
  assert.equal(level([result(100, 30)]), 'critical');
  assert.equal(level([result(100, -30)]), 'none');
});

const egfr = (sex, age, standardValue, extra) =>
  calculateEgfr(result(standardValue), { sex, birthYear: 2026 - age, stage: 'ckd2', ...extra });

test('eGFR follows CKD-EPI 2021', () => {
  assert.deepEqual(egfr('male', 55, 1.09 * 88.4), { value: 80, category: 'G2' });
  assert.equal(egfr('female', 65, 85).value, 66);
  assert.equal(egfr('female', 80, 0.8 * 88.4).value, 74);
});

test('eGFR is rounded before it is classified', () => {
  const found = [89.5, 89.4, 60, 59.4, 45, 44, 30, 29, 14.5, 14.4].map(egfrCategory);
  assert.deepEqual(found, ['G1', 'G2', 'G2', 'G3a', 'G3a', 'G3b', 'G3b', 'G4', 'G4', 'G5']);
});

test('there is no eGFR under 18, on dialysis, for sex "other" or for a value with a sign', () => {
  assert.equal(egfr('male', 17, 90), null);
  assert.notEqual(egfr('male', 18, 90), null);
  assert.equal(egfr('male', 50, 90, { dialysisType: 'hemo' }), null);
  assert.equal(egfr('other', 50, 90), null);
  assert.equal(calculateEgfr(result(90, 0, '>'), { sex: 'male', birthYear: 1970 }), null);
});

test('eGFR never rises with creatinine or with age', () => {
  const creatinine = fc.integer({ min: 20, max: 3500 });
  const age = fc.integer({ min: 18, max: 110 });
  fc.assert(
    fc.property(
      fc.constantFrom('male', 'female'),
      age,
      creatinine,
      fc.nat(500),
      (sex, years, value, more) =>
        egfr(sex, years + 1, value + more).value <= egfr(sex, years, value).value,
    ),
    { seed: 5 },
  );
});
