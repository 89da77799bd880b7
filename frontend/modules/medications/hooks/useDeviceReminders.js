import { useEffect } from 'react';
import { deviceClock } from '../../../../domain/calendar.js';
import { planReminders } from '../../../../domain/reminders.js';
import { onForeground } from '../../../services/foreground';
import { useNotificationPermission } from '../../../services/notificationPermission';
import { setReminders } from '../../../services/reminders';
import { useReminderStatus } from '../reminderStatus';

export function useDeviceReminders(medications) {
  const { permission } = useNotificationPermission();

  useEffect(() => {
    // A list that has not loaded says nothing, so the reminders already on the phone stay.
    if (!medications) return;
    const sync = () =>
      setReminders(planReminders(medications, Date.now(), deviceClock)).then(
        () => useReminderStatus.setState({ retry: null }),
        () => useReminderStatus.setState({ retry: sync }),
      );
    sync();
    const stopWatching = onForeground(sync);
    return () => {
      stopWatching();
      useReminderStatus.setState({ retry: null });
    };
  }, [medications, permission]);
}
