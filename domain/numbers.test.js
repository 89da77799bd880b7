import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { seeded } from '../testing/fuzzing.js';
import { formatNumber, readDecimal, readLabValue, readWholeNumber } from './numbers.js';

test('a weight is the same with a comma, a point, spaces or full-width digits', () => {
  for (const typed of ['93,5', '93.5', ' 93.5 ', '９３．５', '９３，５', '93。5', '٩٣٫٥']) {
    assert.deepEqual(readDecimal(typed), { value: 93.5 }, typed);
  }
});

test('potassium 2,9 is 2.9', () => {
  assert.deepEqual(readLabValue('2,9'), { value: 2.9, sign: null });
});

test('a mark in whole millilitres groups thousands', () => {
  for (const typed of ['1,500', '1.500', '1 500', '1500']) {
    assert.deepEqual(readWholeNumber(typed), { value: 1500 }, typed);
  }
});

test('litres typed where millilitres are meant are refused', () => {
  for (const typed of ['1.5', '1,0', '0.500']) assert.match(readWholeNumber(typed).error, /whole/);
});

test('a comma that could be either mark asks which is meant', () => {
  const { value, error, choices } = readLabValue('1,200');
  assert.equal(value, undefined);
  assert.match(error, /1\.2 or 1200/);
  assert.deepEqual(choices, [1.2, 1200]);
});

test('marks that can only be read one way are not queried', () => {
  const cases = { '0,125': 0.125, '1.200': 1.2, '1,200.5': 1200.5, '1.200,5': 1200.5, '.5': 0.5 };
  for (const [typed, value] of Object.entries(cases)) {
    assert.deepEqual(readDecimal(typed), { value }, typed);
  }
});

test('blank is never zero', () => {
  for (const read of [readDecimal, readWholeNumber, readLabValue]) {
    for (const typed of ['', '  ', null, undefined]) {
      assert.equal(read(typed).value, undefined);
      assert.equal(read(typed).error, 'Enter a number.');
    }
    assert.equal(read('0').value, 0);
  }
});

test('what is not one number is refused with the reason', () => {
  assert.match(readLabValue('6.4.1').error, /one decimal point/);
  assert.match(readLabValue('2+').error, /digits only/);
  assert.match(readDecimal('1e3').error, /digits only/);
  assert.match(readDecimal('-4').error, /below zero/);
  assert.match(readDecimal('6 4').error, /no spaces/);
  assert.match(readDecimal('9'.repeat(400)).error, /too long/);
});

test('only a lab value may carry a sign', () => {
  assert.deepEqual(readLabValue('<60'), { value: 60, sign: '<' });
  assert.deepEqual(readLabValue('＞ 1,5'), { value: 1.5, sign: '>' });
  assert.ok(readLabValue('<').error);
  assert.ok(readDecimal('<60').error);
});

test('any text gives a finite number or a sentence, never both', () => {
  const text = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: fc.constantFrom(...'0159., <>-') }),
  );
  const reader = fc.constantFrom(readDecimal, readWholeNumber, readLabValue);
  fc.assert(
    fc.property(reader, text, (read, typed) => {
      const { value, error } = read(typed);
      return error ? value === undefined : Number.isFinite(value) && value >= 0;
    }),
    seeded(2000),
  );
});

test('a formatted number reads back as itself', () => {
  fc.assert(
    fc.property(fc.nat(1e9), (thousandths) => {
      const value = thousandths / 1000;
      return readDecimal(formatNumber(value)).value === value;
    }),
    seeded(100),
  );
});
