import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

const CHANNELS = {
  alerts: { name: 'Critical alerts', importance: Notifications.AndroidImportance.MAX },
  reminders: { name: 'Dose reminders', importance: Notifications.AndroidImportance.HIGH },
  updates: { name: 'Replies and updates', importance: Notifications.AndroidImportance.DEFAULT },
};

// Without a handler, nothing shows while the app is open.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

function permissionOf({ granted, canAskAgain, status }) {
  if (granted) return 'granted';
  return status === 'undetermined' && canAskAgain ? 'undetermined' : 'denied';
}

export async function readPermission() {
  // Android shows its permission prompt only once a channel exists.
  if (Platform.OS === 'android') {
    await Promise.all(
      Object.entries(CHANNELS).map(([id, channel]) =>
        Notifications.setNotificationChannelAsync(id, channel),
      ),
    );
  }
  return permissionOf(await Notifications.getPermissionsAsync());
}

export const requestPermission = async () =>
  permissionOf(await Notifications.requestPermissionsAsync());

export const openPermissionSettings = () => Linking.openSettings();

export function showNotification({ id, title, body, link, channel = 'updates' }) {
  return Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: { link }, sound: true },
    trigger: Platform.OS === 'android' ? { channelId: channel } : null,
  });
}

export function onNotificationTap(openLink) {
  function open(response) {
    const link = response?.notification.request.content.data?.link;
    if (!link) return;
    Notifications.clearLastNotificationResponse();
    openLink(link);
  }
  // The tap that started the app came before any listener.
  open(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(open);
  return () => subscription.remove();
}

export async function clearNotifications() {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}
