// A dose is known by its medication, its local date and its slot, the HH:mm it was planned for.
import { addDays, HOUR_MS, hourAndMinute, weekdayOf } from './calendar.js';
import { isActive } from './medications.js';

export const MISSED_AFTER_MS = 2 * HOUR_MS;
export const MISSED_SENTENCE = 'Not logged. Do not take a double dose.';
const ACROSS_MIDNIGHT_MS = 4 * HOUR_MS;

export const doseKey = ({ medicationId, date, slot }) => `${medicationId}/${date}/${slot}`;

export function timesOn(medication, date) {
  const { frequency, startDate, times } = medication;
  if (date < startDate || !isActive(medication, date)) return [];
  return frequency === 'weekly' && weekdayOf(date) !== weekdayOf(startDate) ? [] : times;
}

function minutesApart(one, other) {
  const [[hour, minute], [otherHour, otherMinute]] = [one, other].map(hourAndMinute);
  return Math.abs((hour - otherHour) * 60 + minute - otherMinute);
}

// The times may have changed since a dose was logged. Each log then settles the nearest free
// slot, taken ones first, so that a day never asks for more doses than the order holds.
function matchLogs(slots, logs) {
  const matched = new Map();
  for (const state of ['taken', 'skipped']) {
    const pairs = logs
      .filter((log) => log.state === state)
      .flatMap((log) => slots.map((slot) => ({ log, slot, gap: minutesApart(slot, log.slot) })))
      .sort((a, b) => a.gap - b.gap);
    for (const { log, slot } of pairs) {
      if (!matched.has(slot) && ![...matched.values()].includes(log)) matched.set(slot, log);
    }
  }
  return matched;
}

function unloggedState(dueAt, now) {
  if (now < dueAt) return 'later';
  return now - dueAt > MISSED_AFTER_MS ? 'missed' : 'due';
}

function dosesOn(medication, date, logs, now, clock) {
  const slots = timesOn(medication, date);
  // An order inherits what was taken of the items that it replaced.
  const ids = [medication.id, ...medication.replacesIds];
  const ownLogs = logs.filter((log) => log.date === date && ids.includes(log.medicationId));
  const matched = matchLogs(slots, ownLogs);
  const listedAt = Date.parse(medication.createdAt);
  return slots
    .map((slot) => {
      const [dueAt, log] = [clock.instantOf(date, slot), matched.get(slot)];
      const state = log?.state ?? unloggedState(dueAt, now);
      return { medication, medicationId: medication.id, date, slot, dueAt, log, state };
    })
    .filter(({ log, dueAt }) => log || dueAt + MISSED_AFTER_MS >= listedAt);
}

/** Yesterday's to tomorrow's doses, in order. `state` is later, due, missed, taken or skipped. */
export function dosesAround(medications, logs, now, clock) {
  const today = clock.dateAt(now);
  const current = medications.filter((medication) => isActive(medication, today));
  return [addDays(today, -1), today, addDays(today, 1)]
    .flatMap((date) => current.flatMap((medication) => dosesOn(medication, date, logs, now, clock)))
    .sort((a, b) => a.dueAt - b.dueAt);
}

/** Today's doses, and those just across midnight, so that 23:30 can still be logged at 00:10. */
export function todaysDoses(medications, logs, now, clock) {
  const today = clock.dateAt(now);
  return dosesAround(medications, logs, now, clock).filter(
    ({ date, dueAt }) => date === today || Math.abs(dueAt - now) <= ACROSS_MIDNIGHT_MS,
  );
}

/** When the latest dose that is due and wants a reminder fell due, or null. */
export const latestReminderDue = (doses) =>
  doses.filter(({ state, medication }) => state === 'due' && medication.reminderOn).at(-1)?.dueAt ??
  null;

/** The next instant at which one of these doses falls due or is missed, or Infinity. */
export function nextTurn(doses) {
  const turns = { later: 0, due: MISSED_AFTER_MS + 1 };
  return Math.min(...doses.map(({ state, dueAt }) => dueAt + (turns[state] ?? Infinity)));
}
