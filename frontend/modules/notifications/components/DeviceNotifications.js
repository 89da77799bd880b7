import { useEffect } from 'react';
import { openLink } from '../../../navigation/links';
import { onForeground } from '../../../services/foreground';
import { onNotificationTap } from '../../../services/localNotifications';
import {
  askNotificationPermission,
  checkNotificationPermission,
} from '../../../services/notificationPermission';

// Asks for permission once set-up is done, and opens what a tapped notification is about.
export function DeviceNotifications() {
  useEffect(() => {
    askNotificationPermission();
    return onForeground(checkNotificationPermission);
  }, []);
  useEffect(() => onNotificationTap(openLink), []);
  return null;
}
