import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { anyTimes, inEveryZone, listed } from '../testing/timeZones.js';
import { addDays, weekdayOf } from './calendar.js';
import { timesOn } from './doses.js';
import { planReminders } from './reminders.js';

const DAY = '2026-03-27';
const anyItem = fc
  .record({
    times: anyTimes,
    weekly: fc.boolean(),
    startsIn: fc.integer({ min: -20, max: 3 }),
    lasts: fc.option(fc.nat(40)),
  })
  .map(({ times, weekly, startsIn, lasts }) =>
    listed({
      ...(weekly ? { frequency: 'weekly', times: times.slice(0, 1) } : { times }),
      startDate: addDays(DAY, startsIn),
      endDate: lasts === null ? null : addDays(DAY, startsIn + lasts),
    }),
  );

const ringsAt = (date, time) => (reminder) =>
  reminder.time === time &&
  (reminder.repeats === 'daily' || reminder.weekday === weekdayOf(date) || reminder.date === date);

inEveryZone((clock) => {
  const plan = (items) => planReminders(items, clock.instantOf(DAY, '12:00'), clock);
  const ids = (...items) => plan(items.map(listed)).map(({ id }) => id);

  test('18 drugs at 4 times make 4 repeating reminders', () => {
    const times = ['08:00', '12:00', '16:00', '20:00'];
    const drugs = Array.from({ length: 18 }, (_, id) => ({ id, frequency: 'qid', times }));
    assert.deepEqual(
      ids(...drugs),
      times.map((time) => `daily-${time}`),
    );
  });

  test('a dose moved from 16:00 to 17:50 has one reminder', () => {
    assert.deepEqual(ids({ times: ['17:50'] }), ['daily-17:50']);
  });

  test('a weekly item repeats on its weekday, unless a daily reminder covers it', () => {
    assert.deepEqual(ids({ frequency: 'weekly' }), ['weekly-1-08:00']);
    assert.deepEqual(ids({ frequency: 'weekly' }, {}), ['daily-08:00']);
  });

  test('an item about to end rings once on each day that is left, across a clock change', () => {
    const days = ['2026-03-28', '2026-03-29', '2026-03-30'];
    const reminders = plan([listed({ times: ['02:30'], endDate: '2026-03-30' })]);
    assert.deepEqual(
      reminders.map(({ at }) => clock.dateAt(at)),
      days,
    );
  });

  test('an item that starts months from now first rings on its first day', () => {
    const [first] = plan([listed({ startDate: '2026-09-01' })]);
    assert.equal(first.at, clock.instantOf('2026-09-01', '08:00'));
  });

  test('silenced, stopped, ended and as-needed items have no reminders', () => {
    const quiet = [
      { reminderOn: false },
      { stoppedAt: '2026-03-01T00:00:00.000Z' },
      { endDate: '2026-03-26' },
      { frequency: 'asNeeded', times: [] },
    ];
    assert.deepEqual(ids(...quiet), []);
  });

  test('no list passes iOS’s cap of 64, and its next dose always rings', () => {
    fc.assert(
      fc.property(fc.array(anyItem, { maxLength: 60, size: 'max' }), (items) => {
        const reminders = plan(items);
        assert.ok(reminders.length <= 64);
        const times = items.flatMap((item) => timesOn(item, DAY)).filter((time) => time > '12:00');
        if (times.length > 0) assert.ok(reminders.some(ringsAt(DAY, times.sort()[0])));
      }),
      { seed: 20261025, numRuns: 4 },
    );
  });

  test('over the next days each dose rings exactly once, and nothing else rings', () => {
    fc.assert(
      fc.property(fc.array(anyItem, { maxLength: 3 }), (items) => {
        const reminders = plan(items);
        for (const date of [1, 2, 3].map((days) => addDays(DAY, days))) {
          const wanted = new Set(items.flatMap((item) => timesOn(item, date)));
          const ringing = reminders.filter((one) => ringsAt(date, one.time)(one));
          assert.deepEqual(ringing.map(({ time }) => time).sort(), [...wanted].sort());
        }
      }),
      { seed: 20261025, numRuns: 25 },
    );
  });
});
