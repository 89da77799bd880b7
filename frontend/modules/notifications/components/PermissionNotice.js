import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { openPermissionSettings } from '../../../services/localNotifications';
import {
  askNotificationPermission,
  useNotificationPermission,
} from '../../../services/notificationPermission';
import { useUser } from '../../../services/session';

export function PermissionNotice() {
  const { permission } = useNotificationPermission();
  const { role } = useUser();
  if (!permission || permission === 'granted') return null;

  const fix = permission === 'denied' ? openPermissionSettings : askNotificationPermission;
  const missed = role === 'doctor' ? 'Critical alerts' : 'Alerts and dose reminders';
  const how = fix ? '' : ' Allow them for this site in your browser’s settings.';
  return (
    <Notice
      tone="advisory"
      icon="notifications-off"
      title="Enable notifications"
      message={`${missed} cannot make a sound without them.${how}`}
    >
      {fix && (
        <Button
          variant="outlined"
          label={permission === 'denied' ? 'Open settings' : 'Allow notifications'}
          onPress={fix}
        />
      )}
    </Notice>
  );
}
