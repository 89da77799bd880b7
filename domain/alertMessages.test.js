import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { dueMessage, firstMessage, mayMessage, nextMessage, quietAfter } from './alertMessages.js';
import { MINUTE_MS } from './calendar.js';

const START = Date.parse('2026-03-10T08:00:00Z');
const DAY = 24 * 60;

/** The messages, each with its minute `at`, for alerts that arrive at their `at` and stay open. */
function messagesFor(arrivals, minutes) {
  const [waiting, sent, doctor] = [[], [], {}];
  const times = [
    ...Array.from({ length: 4 * 180 }, (_, quarter) => quarter / 4),
    ...Array.from({ length: Math.max(0, minutes - 180) }, (_, minute) => 180 + minute),
  ];
  for (const at of times) {
    const now = START + at * MINUTE_MS;
    for (const alert of arrivals.filter((each) => each.at === at))
      waiting.push({ ...alert, ...firstMessage(alert, now) });
    const message = dueMessage(waiting, now);
    if (!message || !mayMessage(doctor, message.urgent, now)) continue;
    sent.push({ at, ...message });
    Object.assign(doctor, quietAfter({ outcome: 'sent', urgent: message.urgent }, now));
    for (const alert of message.due) Object.assign(alert, nextMessage(alert.messageStep, now));
  }
  return sent;
}
const timesOf = (messages) => messages.map(({ at }) => at);

test('An alert is messaged at once, at 15 minutes, at an hour, then once a day', () => {
  const messages = messagesFor([{ at: 0 }], 3 * DAY);
  assert.deepEqual(timesOf(messages), [0, 15, 60, 60 + DAY, 60 + 2 * DAY]);
  assert.equal(messages[1].subject, 'Reminder: 1 critical result is waiting for you');
});

test('Further alerts within a minute share the next message, and then their reminders', () => {
  const messages = messagesFor([{ at: 0 }, { at: 0.25 }, { at: 0.5 }], 2 * DAY);
  assert.deepEqual(timesOf(messages), [0, 1, 15, 60, 60 + DAY]);
  assert.match(messages[1].text, /have 2 new critical results. 3 critical results are waiting/);
});

test('The first emergency does not wait and says what it is, and the second shares', () => {
  const emergencies = [0.25, 0.5].map((at) => ({ at, emergency: true }));
  const messages = messagesFor([{ at: 0 }, ...emergencies], 0);
  assert.deepEqual(timesOf(messages).slice(0, 3), [0, 0.25, 1.25]);
  assert.doesNotMatch(messages[0].text, /emergenc/);
  assert.match(messages[1].text, /1 is an emergency/);
});

test('Haemodialysis weights go only into the daily message', () => {
  const weights = [0, 30].map((at) => ({ at, routineHaemodialysis: true }));
  assert.deepEqual(timesOf(messagesFor(weights, 2 * DAY + 1)), [DAY, 2 * DAY]);
  const counts = messagesFor([...weights, { at: 5 }], DAY + 100).map(({ told }) => told.length);
  assert.deepEqual(counts, [1, 1, 1, 3]);
});

test('However alerts arrive, each is told within a minute, and a day later there is one a day', () => {
  const arrival = fc.record({ at: fc.nat(240).map((n) => n / 4), emergency: fc.boolean() });
  fc.assert(
    fc.property(fc.array(arrival, { minLength: 1, maxLength: 8 }), (arrivals) => {
      const times = timesOf(messagesFor(arrivals, 2 * DAY));
      for (const { at } of arrivals) assert.ok(times.some((sent) => sent >= at && sent <= at + 1));
      for (const [index, at] of times.slice(2).entries()) assert.ok(at - times[index] >= 1);
      assert.equal(times.filter((at) => at > 180).length, 1);
    }),
    { seed: 7, numRuns: 25 },
  );
});
