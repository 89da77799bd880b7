import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  acknowledgement,
  alertChange,
  alertMarks,
  bannerOf,
  correctionText,
  deliveryStatus,
  isPastResult,
  needsEmergencyCare,
  priorityOf,
} from './alerts.js';

const AT = '2026-03-10T08:00:00.000Z';
const finding = {
  tag: 'bp',
  critical: true,
  valueText: '190/100 mmHg',
  summary: 'Blood pressure 190/100 mmHg',
  measuredAt: AT,
};
const open = { ...finding, state: 'open', correctedValue: null };
const normal = { ...finding, critical: false, valueText: '130/80 mmHg' };
const corrected = { ...open, valueCorrected: true, correctedValue: normal.valueText };

for (const [sentence, alert, next, change] of [
  ['A critical value makes an alert', undefined, finding, 'create'],
  ['An ordinary value makes none', undefined, normal, null],
  ['A repeated request or a note-only edit does nothing', open, finding, null],
  ['An edit to no longer critical marks the alert corrected', open, normal, 'correct'],
  ['A second correction updates the value', corrected, { ...normal, valueText: 'x' }, 'correct'],
  ['A note-only edit after a correction does nothing', corrected, normal, null],
  ['An edit back to critical makes a new alert', corrected, finding, 'create'],
  ['A changed but still critical value reopens', open, { ...finding, valueText: 'x' }, 'reopen'],
  ['A changed time reopens', open, { ...finding, measuredAt: '2026-03-11T08:00:00Z' }, 'reopen'],
  ['New wording for the same value is quiet', open, { ...finding, summary: 'x' }, 'reword'],
  ['A deletion marks the alert', open, { deleted: true }, 'markDeleted'],
  ['A deletion marks a corrected alert too', corrected, { deleted: true }, 'markDeleted'],
  ['Deleting an ordinary value does nothing', undefined, { deleted: true }, null],
]) {
  test(sentence, () => assert.equal(alertChange(alert, next), change));
}

test('A result is past only when it is over 7 days old', () => {
  const now = new Date(AT);
  assert.equal(isPastResult('2026-03-03T08:00:00.000Z', now, '2026-03-10'), false);
  assert.equal(isPastResult('2026-03-03T07:59:59.999Z', now, '2026-03-10'), true);
  assert.equal(isPastResult('2026-03-03', now, '2026-03-10'), false);
  assert.equal(isPastResult('2026-03-02', now, '2026-03-10'), true);
  assert.equal(isPastResult('2026-03-02', now, '2026-03-09'), false);
});

test('A past, corrected or deleted result has no emergency line', () => {
  const emergency = { ...open, emergency: true };
  assert.equal(needsEmergencyCare(emergency), true);
  for (const mark of ['pastResult', 'valueCorrected', 'sourceDeleted']) {
    assert.equal(needsEmergencyCare({ ...emergency, [mark]: true }), false);
  }
});

test('Alerts sort: emergency, current, haemodialysis, past, corrected, acknowledged', () => {
  const priorities = [
    { emergency: true },
    {},
    { routineHaemodialysis: true },
    { pastResult: true, emergency: true },
    { valueCorrected: true },
    { state: 'acknowledged', emergency: true },
  ].map((change) => priorityOf({ ...open, ...change }));
  assert.deepEqual(priorities, [5, 4, 3, 2, 1, 0]);
});

test('A corrected alert shows its mark and both values', () => {
  assert.deepEqual(alertMarks({ ...corrected, pastResult: true, sourceDeleted: true }), [
    'past result',
    'value corrected',
    'reading deleted',
  ]);
  assert.equal(correctionText(corrected), 'Entered as 190/100 mmHg, corrected to 130/80 mmHg');
  assert.match(correctionText({ ...corrected, correctedValue: open.valueText }), /related entry/);
  assert.equal(correctionText(open), null);
});

test('The delivery status says only what is true', () => {
  assert.equal(deliveryStatus({ unsent: true }, true), 'Your doctor has not been told yet');
  assert.equal(deliveryStatus(open, true), 'Sent to your doctor. Do not wait for a reply');
  assert.equal(deliveryStatus({ ...open, doctorAckAt: AT }, true), 'Seen by your doctor');
  assert.match(deliveryStatus(open, false), /^No doctor is linked/);
  assert.match(deliveryStatus({ unsent: true }, false), /^No doctor is linked/);
  assert.match(deliveryStatus({ state: 'acknowledged' }, true), /^No doctor was linked/);
});

test('The adviser closes an alert, or the patient where there is none', () => {
  const stateAfter = (who) => acknowledgement(open, who, AT).state;
  assert.equal(stateAfter({ role: 'patient', hasAdviser: true }), 'open');
  assert.equal(stateAfter({ role: 'patient', hasAdviser: false }), 'acknowledged');
  assert.equal(stateAfter({ role: 'doctor' }), 'acknowledged');
});

test('The banner shows the latest alert, unsent first, and counts the others', () => {
  assert.equal(bannerOf({ unsent: [], stored: [], storedTotal: 0 }), null);
  assert.deepEqual(bannerOf({ unsent: [], stored: ['b', 'a'], storedTotal: 5 }), {
    alert: 'b',
    others: 4,
  });
  assert.deepEqual(bannerOf({ unsent: ['c', 'd'], stored: ['b'], storedTotal: 1 }), {
    alert: 'd',
    others: 2,
  });
});

const seeded = { seed: 7, numRuns: 300 };

test('Whatever came before, a critical value is left with an alert that stands', () => {
  const marks = fc.record({ valueCorrected: fc.boolean(), sourceDeleted: fc.boolean() });
  fc.assert(
    fc.property(marks, fc.constantFrom(finding.valueText, 'other'), (marked, valueText) => {
      const change = alertChange({ ...open, ...marked, valueText }, finding);
      const stands = !marked.valueCorrected && !marked.sourceDeleted;
      assert.equal(change, stands ? (valueText === 'other' ? 'reopen' : null) : 'create');
    }),
    seeded,
  );
});

test('In any order of acknowledgements, only the doctor makes it seen or clears the flag', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom('patient', 'doctor')), (roles) => {
      const alert = roles.reduce(
        (current, role, index) => ({
          ...current,
          ...acknowledgement(current, { role, hasAdviser: true }, `at ${index}`),
        }),
        open,
      );
      const seen = roles.includes('doctor');
      assert.equal(alert.state === 'acknowledged', seen);
      assert.equal(deliveryStatus(alert, true) === 'Seen by your doctor', seen);
      assert.equal(alert.doctorAckAt, seen ? `at ${roles.indexOf('doctor')}` : undefined);
    }),
    seeded,
  );
});
