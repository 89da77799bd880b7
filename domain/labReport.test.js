import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { assessLabItem } from './labAssessment.js';
import { readLabItem, readLabReport } from './labReport.js';

const TODAY = '2026-06-30';
const potassium = { code: 'potassium', value: '4.2', unit: 'mmol/L' };
const read = (changes) => readLabReport({ date: TODAY, items: [potassium], ...changes }, TODAY);
const itemFields = (changes) => readLabItem({ ...potassium, ...changes }).fields;

test('typed text becomes a number, a sign and the catalog’s name and unit', () => {
  const { item, fields } = readLabItem({ code: 'hemoglobin', value: '< 5,9', unit: 'G/DL' });
  assert.deepEqual(fields, {});
  assert.deepEqual(
    [item.name, item.sign, item.value, item.unit],
    ['Haemoglobin', '<', 5.9, 'g/dL'],
  );
});

test('a blank, 6.4.1, 2+ and a negative number are refused at the value', () => {
  for (const value of ['', null, '6.4.1', '2+', -1, 1e10]) {
    assert.deepEqual(Object.keys(itemFields({ value })), ['value'], String(value));
  }
});

test('1,200 is asked about', () => {
  assert.match(itemFields({ value: '1,200' }).value, /1\.2 or 1200/);
});

test('an unknown unit is refused with the accepted ones named', () => {
  assert.equal(itemFields({ unit: 'mg/dL' }).unit, 'Use one of: mmol/L, mEq/L.');
});

test('free text needs a name and a unit, and is never switched to a catalog test', () => {
  assert.deepEqual(Object.keys(readLabItem({ value: 1 }).fields), ['name', 'unit']);
  assert.equal(readLabItem({ name: 'K+', value: 7, unit: 'mmol/L' }).item.code, null);
  assert.ok(itemFields({ code: 'kryptonite' }).code);
});

test('a printed range may be one-sided but not upside down', () => {
  assert.deepEqual(itemFields({ refLow: '', refHigh: '5,1' }), {});
  assert.ok(itemFields({ refLow: '5.1', refHigh: '3.5' }).refHigh);
});

test('a report needs a real date that is not in the future', () => {
  assert.deepEqual(read({}).fields, {});
  for (const date of ['2026-07-01', '2026-02-30', '0026-01-01', '30/06/2026', undefined]) {
    assert.ok(read({ date }).fields.date, date);
  }
});

test('a report holds a result or a file, and at most 60 results and 9 files', () => {
  assert.ok(read({ items: [] }).fields.items);
  assert.deepEqual(read({ items: [], attachmentKeys: ['a'] }).fields, {});
  assert.ok(read({ items: Array(61).fill(potassium) }).fields.items);
  assert.ok(read({ attachmentKeys: [...'abcdefghij'] }).fields.attachmentKeys);
});

test('a problem is named by the position of its item', () => {
  const { fields } = read({ items: [potassium, { ...potassium, value: '' }] });
  assert.deepEqual(fields, { 'items.1.value': 'Enter a number.' });
});

test('whatever is typed is either refused or can be assessed', () => {
  const text = fc.string({ unit: fc.constantFrom(...'0123456789.,<> +-e９'), maxLength: 6 });
  fc.assert(
    fc.property(text, (value) => {
      const { item, fields } = readLabItem({ ...potassium, value });
      if (!fields.value) assert.doesNotMatch(assessLabItem(item).summary, /NaN|undefined/);
    }),
    { seed: 6, numRuns: 500 },
  );
});
