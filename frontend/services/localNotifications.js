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

// Resolves to whether alerts can sound on their channel, which the user may have turned down.
async function setUpChannels() {
  if (Platform.OS !== 'android') return true;
  const channels = await Promise.all(
    Object.entries(CHANNELS).map(([id, channel]) =>
      Notifications.setNotificationChannelAsync(id, { ...channel, enableVibrate: true }),
    ),
  );
  // Android 7 has no channels, and gives null.
  const alerts = channels.find((channel) => channel?.id === 'alerts');
  return !alerts || alerts.importance >= Notifications.AndroidImportance.DEFAULT;
}

// Allowed but silenced counts as denied, since the cure is the same: the phone's settings.
export async function readPermission() {
  // Android shows its permission prompt only once a channel exists.
  const channelSounds = await setUpChannels();
  const { status, canAskAgain, ios } = await Notifications.getPermissionsAsync();
  // Android 13 and later say "denied" before the user has ever been asked.
  if (status !== 'granted') return canAskAgain ? 'undetermined' : 'denied';
  return channelSounds && ios?.allowsSound !== false ? 'granted' : 'denied';
}

export async function requestPermission() {
  await Notifications.requestPermissionsAsync();
  return readPermission();
}

export const openPermissionSettings = () => Linking.openSettings();

export const contentOf = ({ title, body, link }, channel) => ({
  title,
  body,
  data: { link },
  sound: true,
  // On iOS, Focus and the scheduled summary hold back anything that is not time-sensitive.
  interruptionLevel: channel === 'updates' ? 'active' : 'timeSensitive',
});

export function showNotification({ id, channel = 'updates', ...message }) {
  return Notifications.scheduleNotificationAsync({
    identifier: id,
    content: contentOf(message, channel),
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
