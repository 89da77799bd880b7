import { Linking, Platform } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { Notice } from '../../../components/Notice';
import { useNotificationPermission } from '../../../services/notificationPermission';
import { useReminderStatus } from '../reminderStatus';

const FIRST_ANDROID_WITH_ALARM_SETTING = 31;

export function ReminderFailure() {
  const { retry } = useReminderStatus();
  const { permission } = useNotificationPermission();
  if (!retry || permission !== 'granted') return null;
  return (
    <Notice tone="error" title="Reminders are not set" message="Your phone may not remind you.">
      <ActionButton variant="outlined" label="Try again" action={retry} />
    </Notice>
  );
}

// What this device needs in order to remind on time.
export function ReminderLimits() {
  if (Platform.OS === 'web') {
    return (
      <Notice
        icon="alarm"
        message="In a browser, reminders come only while this page is open. Use the phone app to be reminded at any time."
      />
    );
  }
  if (Platform.OS !== 'android' || Platform.Version < FIRST_ANDROID_WITH_ALARM_SETTING) return null;
  return (
    <Notice icon="alarm" message="Reminders can come late unless you allow “Alarms and reminders”.">
      <ActionButton
        variant="outlined"
        label="Open alarm settings"
        action={() => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')}
      />
    </Notice>
  );
}
