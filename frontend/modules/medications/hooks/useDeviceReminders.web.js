import { useEffect, useRef } from 'react';
import { latestReminderDue } from '../../../../domain/doses.js';
import { REMINDER_MESSAGE } from '../../../../domain/reminders.js';
import { showNotification } from '../../../services/localNotifications';
import { useTodaysDoses } from './useTodaysDoses';

// A browser cannot schedule a notification, so the open page shows one as each dose falls due.
export function useDeviceReminders(medications) {
  const { doses, now } = useTodaysDoses(medications);
  const remindedUpTo = useRef(now);
  const dueAt = latestReminderDue(doses);

  useEffect(() => {
    if (dueAt === null || dueAt <= remindedUpTo.current) return;
    remindedUpTo.current = dueAt;
    showNotification({ ...REMINDER_MESSAGE, id: `dose-${dueAt}`, channel: 'reminders' })
      // Chrome on Android refuses page notifications; the bell and Health still show the dose.
      .catch(() => {});
  }, [dueAt]);
}
