import { addDays, weekdayOf } from './calendar.js';
import { timesOn } from './doses.js';
import { isActive } from './medications.js';

// It may be stale, or on a lock screen, so it names no drug or amount.
export const REMINDER_MESSAGE = {
  title: 'Medicine reminder',
  body: 'Open the app to see what is due.',
  link: '/medications',
};

// iOS keeps 64 scheduled notifications and drops the rest without a word.
const MOST_REMINDERS = 60;
const MOST_REPEATING = 40;
const ENDING_SOON_DAYS = 7;
const ONE_OFF_DAYS = MOST_REMINDERS;

const withoutRepeats = (reminders) => [...new Map(reminders.map((one) => [one.id, one])).values()];
const dailyId = (time) => `daily-${time}`;
const weeklyId = (weekday, time) => `weekly-${weekday}-${time}`;

function repeatingReminders(medications) {
  const reminders = medications.flatMap(({ frequency, startDate, times }) => {
    const weekday = weekdayOf(startDate);
    return times.map((time) =>
      frequency === 'weekly'
        ? { id: weeklyId(weekday, time), repeats: 'weekly', weekday, time }
        : { id: dailyId(time), repeats: 'daily', time },
    );
  });
  const ids = new Set(reminders.map(({ id }) => id));
  return withoutRepeats(reminders).filter(
    ({ repeats, time }) => repeats === 'daily' || !ids.has(dailyId(time)),
  );
}

function comingDoses(medication, today) {
  const first = medication.startDate > today ? medication.startDate : today;
  return Array.from({ length: ONE_OFF_DAYS }, (_, day) => addDays(first, day)).flatMap((date) =>
    timesOn(medication, date).map((time) => ({ id: `once-${date}-${time}`, date, time })),
  );
}

function oneOffReminders(medications, repeating, now, clock) {
  const ids = new Set(repeating.map(({ id }) => id));
  const today = clock.dateAt(now);
  return withoutRepeats(medications.flatMap((medication) => comingDoses(medication, today)))
    .filter(
      ({ date, time }) => !ids.has(dailyId(time)) && !ids.has(weeklyId(weekdayOf(date), time)),
    )
    .map((reminder) => ({ ...reminder, at: clock.instantOf(reminder.date, reminder.time) }))
    .filter(({ at }) => at > now)
    .sort((a, b) => a.at - b.at)
    .slice(0, MOST_REMINDERS - repeating.length);
}

/** Each reminder is `{id, time}` with `repeats` (daily, or weekly with `weekday`) or a one-off `at`. */
export function planReminders(medications, now, clock) {
  const today = clock.dateAt(now);
  const wanted = medications.filter((one) => one.reminderOn && isActive(one, today));
  const isSettled = (one) =>
    one.startDate <= today && isActive(one, addDays(today, ENDING_SOON_DAYS));
  const repeating = repeatingReminders(wanted.filter(isSettled));
  // With this many different times, the nearest doses come first and each visit adds more.
  if (repeating.length > MOST_REPEATING) return oneOffReminders(wanted, [], now, clock);
  const unsettled = wanted.filter((one) => !isSettled(one));
  return [...repeating, ...oneOffReminders(unsettled, repeating, now, clock)];
}
