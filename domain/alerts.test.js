import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  acknowledgement,
  ageOf,
  alertChange,
  bannerOf,
  needsEmergencyCare,
  priorityOf,
} from './alerts.js';
import { alertMarks, correctionText, statusLine } from './alertWords.js';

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

const ageOn = (today, measuredAt, latestAt) =>
  ageOf({ measuredAt, latestAt }, { now: new Date(AT), today });

test('A result is past only when it is over 7 days old', () => {
  assert.equal(ageOn('2026-03-10', '2026-03-03T08:00:00.000Z').pastResult, false);
  assert.equal(ageOn('2026-03-10', '2026-03-03T07:59:59.999Z').pastResult, true);
  assert.equal(ageOn('2026-03-10', '2026-03-03').pastResult, false);
  assert.equal(ageOn('2026-03-10', '2026-03-02').pastResult, true);
  assert.equal(ageOn('2026-03-09', '2026-03-02').pastResult, false);
});

test('A past result is history when it is over 90 days old, or a later one follows it', () => {
  assert.equal(ageOn('2026-03-10', '2025-12-10').history, false);
  assert.equal(ageOn('2026-03-10', '2025-12-09').history, true);
  assert.equal(ageOn('2026-03-10', '2026-03-01', '2026-03-01').history, false);
  assert.equal(ageOn('2026-03-10', '2026-03-01', '2026-03-02').history, true);
  assert.equal(ageOn('2026-03-10', '2026-03-03', '2026-03-10').history, false);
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

const ADVISER = { displayName: 'Dr B' };
const lineAfter = (minutes, changes, adviser = ADVISER) =>
  statusLine({ ...open, raisedAt: AT, ...changes }, adviser, Date.parse(AT) + minutes * 60_000)
    .text;

test('The status line says only what happened, and names the doctor', () => {
  assert.equal(lineAfter(20, { unsent: true }), 'Dr B has not been told yet');
  assert.equal(lineAfter(0, {}), 'Sent to Dr B in the app. Do not wait for a reply');
  assert.equal(lineAfter(14.9, { messagedAt: AT }), 'Sent to Dr B. Do not wait for a reply');
  assert.match(lineAfter(15, { messagedAt: AT }), /^Not seen yet, call your clinic. Dr B/);
  assert.match(lineAfter(0, { undeliverable: true }), /^Not seen yet, call your clinic.*Dr B$/);
  assert.equal(lineAfter(20, { doctorAckAt: AT, doctorName: 'Dr A' }), 'Seen by Dr A');
  assert.match(lineAfter(0, {}, null), /^No doctor is linked/);
  assert.match(lineAfter(0, { unsent: true }, null), /^No doctor is linked/);
  assert.match(lineAfter(0, { state: 'acknowledged' }), /^No doctor was linked/);
  assert.match(lineAfter(20, { history: true }), /^This was critical at the time/);
  assert.equal(lineAfter(20, { valueCorrected: true }), 'Dr B can see this change');
  assert.match(lineAfter(0, { sourceDeleted: true, unsent: true }), /not been told of this change/);
});

test('The adviser closes an alert, or the patient where there is none', () => {
  const stateAfter = (who) => acknowledgement(open, who, AT).state;
  assert.equal(stateAfter({ role: 'patient', hasAdviser: true }), 'open');
  assert.equal(stateAfter({ role: 'patient', hasAdviser: false }), 'acknowledged');
  assert.equal(stateAfter({ role: 'doctor' }), 'acknowledged');
});

test('The banner shows the most urgent alert, newest first among equals, and counts the rest', () => {
  const unlisted = { warnings: 2, notes: 30 };
  const [newer, older] = [
    { ...open, id: 'newer' },
    { ...open, id: 'older' },
  ];
  const history = { ...open, history: true };
  assert.equal(bannerOf([], unlisted), null);
  assert.deepEqual(bannerOf([corrected, newer, older], unlisted), { alert: newer, others: 3 });
  assert.deepEqual(bannerOf([history, corrected], unlisted), { alert: corrected, others: 31 });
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
      assert.equal(statusLine(alert, ADVISER, 0).status === 'seen', seen);
      assert.equal(alert.doctorAckAt, seen ? `at ${roles.indexOf('doctor')}` : undefined);
    }),
    seeded,
  );
});

test('Nothing ever covers an emergency, wherever it stands in the list', () => {
  const marks = ['pastResult', 'history', 'valueCorrected', 'sourceDeleted', 'unsent'];
  const other = fc.record(Object.fromEntries(marks.map((mark) => [mark, fc.boolean()])));
  const emergency = { emergency: true, state: 'acknowledged' };
  fc.assert(
    fc.property(fc.array(other), fc.array(other), (before, after) => {
      const { alert } = bannerOf([...before, emergency, ...after], { warnings: 0, notes: 0 });
      assert.equal(alert, emergency);
    }),
    seeded,
  );
});
