// When an adviser is sent mail or SMS about alerts, and what it says. An alert that waits holds
// its `messageStep` and `messageDueAt`, and one message serves all of a doctor's that are due.
import { DAY_MS, HOUR_MS, MINUTE_MS } from './calendar.js';

export const FIRST_REMINDER_MS = 15 * MINUTE_MS;
export const FIRST_STEP = 0;
const DAILY_STEP = 3;
// From the message of each step to the next: the first, the two reminders, then one a day.
const STEP_WAITS_MS = [FIRST_REMINDER_MS, HOUR_MS - FIRST_REMINDER_MS, DAY_MS, DAY_MS];
const REMINDERS_MERGE_MS = 5 * MINUTE_MS;
const LONGEST_RETRY_MS = 5 * MINUTE_MS;

const after = (now, waitMs) => new Date(Number(now) + waitMs).toISOString();

/** The columns of an alert that its adviser has not heard of yet. */
export const firstMessage = ({ routineHaemodialysis }, now) => ({
  messageStep: routineHaemodialysis ? DAILY_STEP : FIRST_STEP,
  messageDueAt: after(now, routineHaemodialysis ? DAY_MS : 0),
  messagedAt: null,
});

export const nextMessage = (messageStep, now) => ({
  messageStep: Math.min(messageStep + 1, DAILY_STEP),
  messageDueAt: after(now, STEP_WAITS_MS[messageStep]),
});

/** Whether a doctor's last message is long enough ago. An emergency waits only for another one. */
export const mayMessage = ({ quietUntil, emergencyQuietUntil }, urgent, now) =>
  [quietUntil, ...(urgent ? [emergencyQuietUntil] : [])].some(
    (until) => !until || until <= after(now, 0),
  );

/** When a doctor may be sent the next one, after an attempt's `outcome` and `failures` in a row. */
export function quietAfter({ outcome, urgent, failures }, now) {
  const retryMs = Math.min(2 ** failures * 1000, LONGEST_RETRY_MS);
  const waitMs = outcome === 'failed' ? retryMs : MINUTE_MS;
  return {
    quietUntil: after(now, outcome === 'refused' ? FIRST_REMINDER_MS : waitMs),
    ...(urgent && { emergencyQuietUntil: after(now, waitMs) }),
  };
}

// No name or value: mail and SMS are not private.
function wordingOf(news, told) {
  const waiting = `${told.length} critical ${told.length === 1 ? 'result is' : 'results are'}`;
  const fresh =
    news.length === 1
      ? 'A patient has a new critical result'
      : `Your patients have ${news.length} new critical results`;
  const emergencies = told.filter((alert) => alert.emergency).length;
  const lead = news.length > 0 ? fresh : `Reminder: ${waiting} waiting for you`;
  const some = emergencies === 1 ? '1 is an emergency.' : `${emergencies} are emergencies.`;
  const sentences = [
    `${lead}.`,
    news.length > 0 && told.length > news.length && `${waiting} waiting in all.`,
    emergencies > 0 && (told.length === 1 ? 'It is an emergency.' : some),
    'Open the app to acknowledge.',
  ];
  return {
    subject: emergencies > 0 ? `${lead} (emergency)` : lead,
    text: sentences.filter(Boolean).join(' '),
  };
}

/**
 * The message that one doctor's `waiting` alerts call for, or null. It counts the alerts in `told`,
 * and moves those in `due` to their next step. It is `urgent` if it brings a new emergency.
 */
export function dueMessage(waiting, now) {
  const dueWithin = (ms) => waiting.filter((alert) => alert.messageDueAt <= after(now, ms));
  const reminds = dueWithin(0).some((alert) => alert.messageStep > FIRST_STEP);
  const soon = dueWithin(reminds ? REMINDERS_MERGE_MS : 0);
  if (soon.length === 0) return null;
  const isDaily = (alert) => alert.messageStep === DAILY_STEP;
  const due = new Set([...soon, ...(soon.some(isDaily) ? waiting.filter(isDaily) : [])]);
  const told = waiting.filter((alert) => due.has(alert) || !alert.routineHaemodialysis);
  const news = soon.filter((alert) => alert.messageStep === FIRST_STEP);
  const urgent = news.some((alert) => alert.emergency);
  return { due: [...due], told, urgent, ...wordingOf(news, told) };
}
