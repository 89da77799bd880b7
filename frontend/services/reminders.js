import * as Notifications from 'expo-notifications';
import { hourAndMinute } from '../../domain/calendar.js';
import { REMINDER_MESSAGE } from '../../domain/reminders.js';
import { contentOf, readPermission } from './localNotifications';
import { useSession } from './session';

const PREFIX = 'dose-';
const content = contentOf(REMINDER_MESSAGE, 'reminders');

function triggerFor({ repeats, time, weekday, at }) {
  const { DAILY, WEEKLY, DATE } = Notifications.SchedulableTriggerInputTypes;
  const [hour, minute] = hourAndMinute(time);
  if (repeats === 'daily') return { type: DAILY, hour, minute };
  // Expo counts weekdays from 1, for Sunday.
  if (repeats === 'weekly') return { type: WEEKLY, weekday: weekday + 1, hour, minute };
  return { type: DATE, date: at };
}

async function schedule(plan, token) {
  // This also creates Android's channel, which a reminder needs before it fires.
  await readPermission();
  const wanted = new Map(plan.map((reminder) => [PREFIX + reminder.id, reminder]));
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (identifier.startsWith(PREFIX) && !wanted.has(identifier))
      await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  // Those already listed are set again too: Android drops its alarms when an app is force-stopped.
  for (const [identifier, reminder] of wanted) {
    // Signing out has cancelled everything, and nothing may be added after it.
    if (useSession.getState().token !== token) return;
    // iOS refuses a time that has just passed, which would cost every reminder after this one.
    if (!reminder.repeats && reminder.at <= Date.now()) continue;
    const trigger = { ...triggerFor(reminder), channelId: 'reminders' };
    await Notifications.scheduleNotificationAsync({ identifier, content, trigger });
  }
}

let lastRun = Promise.resolve();

// Makes the phone's reminders match the plan. Calls take turns, so the latest plan wins.
export function setReminders(plan) {
  const { token } = useSession.getState();
  const run = () => token && schedule(plan, token);
  lastRun = lastRun.then(run, run);
  return lastRun;
}
