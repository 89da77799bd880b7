import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { anyTimes, inEveryZone, listed } from '../testing/timeZones.js';
import { dosesAround, MISSED_SENTENCE, nextTurn, todaysDoses } from './doses.js';

const DAY = '2026-06-10';
const taken = (slot, more) => ({ medicationId: 'one', date: DAY, slot, state: 'taken', ...more });

inEveryZone((clock, zone) => {
  const at = (time, date = DAY) => clock.instantOf(date, time);
  const dosesOf = (items, logs, time, date = DAY) =>
    dosesAround(items, logs, at(time, date), clock).filter((dose) => dose.date === date);
  const states = (item, logs, time, date) =>
    dosesOf([listed(item)], logs, time, date).map(({ state }) => state);

  test('a dose is due from its time for two hours, and then missed', () => {
    const seen = ['07:59', '08:00', '10:00', '10:01'].flatMap((time) => states({}, [], time));
    assert.deepEqual(seen, ['later', 'due', 'due', 'missed']);
    assert.equal(MISSED_SENTENCE, 'Not logged. Do not take a double dose.');
  });

  test('a late "taken" replaces a missed dose', () => {
    const logs = [taken('08:00', { state: 'missed' }), taken('08:00')];
    assert.deepEqual(states({}, logs, '15:00'), ['taken']);
  });

  test('as-needed, ended, stopped and not-yet-started items are never missed', () => {
    const items = [
      listed({ frequency: 'asNeeded', times: [] }),
      listed({ endDate: '2026-06-09' }),
      listed({ stoppedAt: '2026-06-10T00:00:00.000Z' }),
      listed({ startDate: '2026-06-11' }),
    ];
    const doses = dosesAround(items, [], at('23:00'), clock);
    assert.deepEqual(
      doses.map(({ date, state }) => [date, state]),
      [['2026-06-11', 'later']],
    );
  });

  test('a dose from before the item was listed is not missed', () => {
    const item = { times: ['08:00', '20:00'], createdAt: new Date(at('15:00')).toISOString() };
    assert.deepEqual(states(item, [], '15:01'), ['later']);
  });

  test('a weekly dose falls on the weekday of its first day', () => {
    const week = ['07', '08', '09', '10', '11', '12', '13'].map((day) => `2026-06-${day}`);
    const days = week.filter((date) => states({ frequency: 'weekly' }, [], '08:00', date).length);
    assert.deepEqual(days, ['2026-06-08']);
  });

  test('two rows of one drug are logged apart', () => {
    const rows = [listed(), listed({ id: 'evening', times: ['20:00'] })];
    const seen = dosesOf(rows, [taken('08:00')], '20:00').map(({ state }) => state);
    assert.deepEqual(seen, ['taken', 'due']);
  });

  test('daily 02:30 is one dose on 29 March and one on 25 October 2026', () => {
    for (const date of ['2026-03-29', '2026-10-25']) {
      const doses = dosesOf([listed({ times: ['02:30'] })], [], '12:00', date);
      assert.equal(doses.length, 1);
      assert.equal(clock.dateAt(doses[0].dueAt), date);
      const log = taken('02:30', { date });
      assert.deepEqual(states({ times: ['02:30'] }, [log], '03:30', date), ['taken']);
    }
  });

  test('a time is read on the patient’s wall clock', () => {
    const shown = new Date(at('08:00')).toLocaleString('sv', { timeZone: zone });
    assert.equal(shown, `${DAY} 08:00:00`);
  });

  test('a dose taken at 16:00 is not due again when it moves to 17:50', () => {
    assert.deepEqual(states({ times: ['17:50'] }, [taken('16:00')], '17:50'), ['taken']);
  });

  test('a taken evening dose stays taken when a midday one is added', () => {
    const item = { times: ['08:00', '14:00', '20:00'] };
    const seen = states(item, [taken('08:00'), taken('20:00')], '20:30');
    assert.deepEqual(seen, ['taken', 'missed', 'taken']);
  });

  test('an order inherits the doses taken of the item that it replaced', () => {
    const order = { id: 'order', times: ['09:00'], replacesIds: ['one'] };
    assert.deepEqual(states(order, [taken('08:00')], '09:00'), ['taken']);
  });

  test('a dose at 23:30 can still be logged after midnight', () => {
    const [first] = todaysDoses([listed({ times: ['23:30'] })], [], at('00:10'), clock);
    assert.deepEqual([first.date, first.state], ['2026-06-09', 'due']);
  });

  test('the next turn is when a dose falls due or is missed', () => {
    assert.equal(nextTurn(dosesOf([listed()], [], '07:00')), at('08:00'));
    assert.equal(nextTurn(dosesOf([listed()], [], '08:00')), at('10:00') + 1);
  });

  test('however the times change, a day never asks for more than the order holds', () => {
    fc.assert(
      fc.property(anyTimes, anyTimes, (takenAt, times) => {
        const logs = takenAt.map((slot) => taken(slot));
        const open = states({ times }, logs, '12:00').filter((state) => state !== 'taken');
        assert.equal(open.length, Math.max(0, times.length - takenAt.length));
      }),
      { seed: 20260329, numRuns: 50 },
    );
  });
});
