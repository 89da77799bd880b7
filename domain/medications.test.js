import assert from 'node:assert/strict';
import { test } from 'node:test';
import { tacrolimus } from '../testing/dailyCare.js';
import {
  describeChange,
  describeTiming,
  FREQUENCIES,
  isSameDrug,
  validateMedication,
} from './medications.js';

test('each bad value is refused at its own field', () => {
  const cases = [
    [{ dose: 0 }, 'dose'],
    [{ dose: -1 }, 'dose'],
    [{ dose: undefined }, 'dose'],
    [{ dose: 1e9 }, 'dose'],
    [{ name: '  ' }, 'name'],
    [{ unit: '' }, 'unit'],
    [{ frequency: 'hourly' }, 'frequency'],
    [{ times: ['08:00', '25:00'] }, 'times'],
    [{ times: ['08:00', '08:00'] }, 'times'],
    [{ times: ['08:00'] }, 'times'],
    [{ frequency: 'asNeeded' }, 'times'],
    [{ startDate: '2026-02-30' }, 'startDate'],
    [{ startDate: '2026-03-02', endDate: '2026-03-01' }, 'endDate'],
  ];
  for (const [fault, field] of cases) {
    assert.deepEqual(Object.keys(validateMedication(tacrolimus(fault))), [field]);
  }
});

test('a decimal dose, a one-day course and the usual times of each frequency are valid', () => {
  for (const { value: frequency, usualTimes: times } of FREQUENCIES) {
    const course = { dose: 0.25, startDate: '2026-03-02', endDate: '2026-03-02' };
    assert.deepEqual(validateMedication(tacrolimus({ ...course, frequency, times })), {});
  }
});

test('timing is written in words, and a weekly item names the weekday of its first day', () => {
  const once = { times: ['08:00'], startDate: '2026-03-02' };
  assert.equal(describeTiming({ ...once, frequency: 'qd' }), 'Once daily at 08:00');
  assert.equal(describeTiming({ ...once, frequency: 'weekly' }), 'Once a week, on Monday at 08:00');
});

test('names match across case, strength and generic name, but not by a shared start', () => {
  assert.ok(isSameDrug({ name: 'tacrolimus 1 mg' }, { name: ' Tacrolimus' }));
  assert.ok(isSameDrug({ name: 'Prograf', genericName: 'tacrolimus' }, { name: 'Tacrolimus' }));
  assert.ok(!isSameDrug({ name: 'Prednisolone' }, { name: 'Pred' }));
  assert.ok(!isSameDrug({ name: 'Aspirin', genericName: '' }, { name: '', genericName: null }));
});

test('a change lists only what was altered, the new value first', () => {
  const lines = describeChange({ before: tacrolimus(), after: tacrolimus({ dose: 1.5 }) });
  assert.deepEqual(lines, ['Dose: now 1.5 mg (was 2 mg)']);
});
