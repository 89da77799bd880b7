import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';
import { phone } from '../phone';

export { AndroidImportance } from 'expo-notifications/build/NotificationChannelManager.types';
export { SchedulableTriggerInputTypes } from 'expo-notifications/build/Notifications.types';

const isAndroid = Platform.OS === 'android';
let handler = null;

export const setNotificationHandler = (given) => (handler = given);

// An existing channel keeps its settings, which are the user's from then on.
export async function setNotificationChannelAsync(id, channel) {
  if (!phone.channels.has(id)) phone.channels.set(id, { id, ...channel });
  return phone.channels.get(id);
}

// Android 13 and later never say "undetermined": only `canAskAgain` tells it from a refusal.
export const getPermissionsAsync = async () => ({
  status: isAndroid && phone.permission === 'undetermined' ? 'denied' : phone.permission,
  granted: phone.permission === 'granted',
  canAskAgain: phone.permission !== 'denied',
  ...(!isAndroid && { ios: { allowsSound: phone.allowsSound } }),
});

export function requestPermissionsAsync() {
  if (phone.permission === 'undetermined') phone.permission = phone.answerToPermissionPrompt;
  return getPermissionsAsync();
}

async function show(request) {
  const behaviour = phone.appState === 'active' && (await handler?.handleNotification({ request }));
  const held =
    phone.appState === 'active' && !(behaviour?.shouldShowBanner && behaviour.shouldPlaySound);
  if (phone.permission === 'granted' && !held) phone.shown.push(request);
}

export async function scheduleNotificationAsync({ identifier = randomUUID(), content, trigger }) {
  // The library's own check of a trigger.
  const parsed = require('expo-notifications/build/scheduleNotificationAsync').parseTrigger(
    trigger,
  );
  if (isAndroid && !phone.channels.has(parsed?.channelId)) throw new Error('No such channel');
  if (!isAndroid && parsed?.timestamp <= Date.now()) throw new Error('The time must be ahead');
  const request = { identifier, content, trigger };
  if (trigger?.type) phone.scheduled.set(identifier, request);
  else await show(request);
  return identifier;
}

export const getAllScheduledNotificationsAsync = async () => [...phone.scheduled.values()];
export const cancelScheduledNotificationAsync = async (identifier) =>
  phone.scheduled.delete(identifier);
export const cancelAllScheduledNotificationsAsync = async () => phone.scheduled.clear();
export const dismissAllNotificationsAsync = async () => phone.shown.splice(0);

export const getLastNotificationResponse = () => phone.lastTap;
export const clearLastNotificationResponse = () => (phone.lastTap = null);

export function addNotificationResponseReceivedListener(listener) {
  phone.tapListeners.add(listener);
  return { remove: () => phone.tapListeners.delete(listener) };
}
