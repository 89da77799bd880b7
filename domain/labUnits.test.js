import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { LAB_TESTS, labTest, labTestNamed } from './labCatalog.js';
import { formatRange, placeInRange, standardRange, typedRange } from './labRanges.js';
import { findSlip } from './labSlips.js';
import { findUnit, fromDefaultUnit, toDefaultUnit, unitsOf } from './labUnits.js';

const slip = (code, value, unit) => findSlip({ code, value, unit });

test('each of the 35 tests is found by its own names and units, and by no other test’s', () => {
  assert.equal(LAB_TESTS.length, 35);
  for (const entry of LAB_TESTS) {
    for (const name of [entry.name, ...entry.synonyms]) assert.equal(labTestNamed(name), entry);
    for (const unit of unitsOf(entry)) assert.equal(findUnit(entry, unit), unit);
  }
});

test('K+ and 血钾 stand for potassium, and an unknown name for nothing', () => {
  for (const name of ['K+', ' k + ', 'Ｋ＋', '血钾']) {
    assert.equal(labTestNamed(name).code, 'potassium', name);
  }
  assert.equal(labTestNamed('Urine potassium'), undefined);
});

test('µ, μ, u, letter case and spaces do not matter in a unit', () => {
  for (const typed of ['µmol/L', 'μmol/L', 'umol/l', ' UMOL / L ', 'µmol/L'.toUpperCase()]) {
    assert.equal(findUnit(labTest('creatinine'), typed), 'µmol/L', typed);
  }
  assert.equal(findUnit(labTest('wbc'), '10⁹/L'), '10^9/L');
});

test('creatinine 1.0 mg/dL and 88.4 µmol/L plot at one height', () => {
  assert.equal(toDefaultUnit(labTest('creatinine'), 1.0, 'mg/dL'), 88.4);
  assert.equal(toDefaultUnit(labTest('creatinine'), 88.4, 'µmol/L'), 88.4);
});

test('HbA1c 53 mmol/mol is 7.0 %, offset included', () => {
  assert.equal(toDefaultUnit(labTest('hba1c'), 53, 'mmol/mol'), 6.9995);
});

test('converting to the default unit and back returns the value', () => {
  const pairs = LAB_TESTS.flatMap((entry) => unitsOf(entry).map((unit) => [entry, unit]));
  fc.assert(
    fc.property(fc.constantFrom(...pairs), fc.nat(1e6), ([entry, unit], hundredths) => {
      const back = fromDefaultUnit(entry, toDefaultUnit(entry, hundredths / 100, unit), unit);
      assert.ok(Math.abs(back - hundredths / 100) < 0.001);
    }),
    { seed: 1 },
  );
});

test('the default band follows sex, is labelled, and is shown in the typed unit', () => {
  const item = { code: 'hemoglobin', unit: 'g/dL' };
  assert.deepEqual(standardRange(item, 'female'), { low: 112, high: 157, source: 'default' });
  assert.deepEqual(standardRange(item, 'other'), { low: 112, high: 175, source: 'default' });
  assert.equal(formatRange(typedRange(item, 'male'), 'g/dL'), 'Healthy adults: 13.7 to 17.5 g/dL');
  assert.equal(standardRange({ code: 'ciclosporin_c2', unit: 'ng/mL' }, 'male'), null);
});

test('a printed range beats the default band and may be one-sided', () => {
  const item = { code: 'hemoglobin', unit: 'g/dL', refLow: 10, refHigh: null };
  assert.deepEqual(standardRange(item, 'male'), { low: 100, high: null, source: 'report' });
  assert.equal(formatRange(typedRange(item), 'g/dL'), 'Range on the report: 10 g/dL or more');
});

test('a value with a sign is placed in a range only when the sign leaves no doubt', () => {
  const place = (sign, value, low, high) => placeInRange({ sign, value }, { low, high });
  assert.equal(place(null, 5.2, 3.5, 5.2), 'within');
  assert.equal(place(null, 5.3, 3.5, 5.2), 'high');
  assert.equal(place('<', 3.5, 3.5, 5.2), 'low');
  assert.equal(place('<', 4, 3.5, 5.2), null);
  assert.equal(place('<', 5, null, 5), 'within');
  assert.equal(place('>', 90, 90, null), 'within');
  assert.equal(place('>', 60, 90, null), null);
});

test('haemoglobin 9.5 g/L is queried, and g/dL is offered', () => {
  assert.deepEqual(slip('hemoglobin', 9.5, 'g/L'), { betterUnit: 'g/dL' });
  assert.deepEqual(slip('creatinine', 88, 'mg/dL'), { betterUnit: 'µmol/L' });
});

test('potassium 39 and 47 are queried, with no unit to offer', () => {
  for (const value of [39, 47]) {
    assert.deepEqual(slip('potassium', value, 'mEq/L'), { betterUnit: null });
  }
});

test('a plausible value is queried when another unit fits far better', () => {
  assert.deepEqual(slip('phosphate', 4.2, 'mmol/L'), { betterUnit: 'mg/dL' });
  assert.deepEqual(slip('hemoglobin', 13, 'mmol/L'), { betterUnit: 'g/dL' });
});

test('the ordinary results of severe kidney disease are not queried', () => {
  assert.equal(slip('creatinine', 9, 'mg/dL'), null);
  assert.equal(slip('pth', 50, 'pmol/L'), null);
  assert.equal(slip('phosphate', 2.6, 'mmol/L'), null);
  assert.equal(slip('hemoglobin', 5.9, 'g/dL'), null);
  assert.equal(slip('potassium', 7.6, 'mmol/L'), null);
});
