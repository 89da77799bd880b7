import { randomUUID } from 'node:crypto';
import { phone } from '../phone';

export { AndroidImportance } from 'expo-notifications/build/NotificationChannelManager.types';
export { SchedulableTriggerInputTypes } from 'expo-notifications/build/Notifications.types';

export const setNotificationHandler = jest.fn();
export const setNotificationChannelAsync = async (id, channel) => phone.channels.set(id, channel);

export const getPermissionsAsync = async () => ({
  status: phone.permission,
  granted: phone.permission === 'granted',
  canAskAgain: phone.permission !== 'denied',
});

export function requestPermissionsAsync() {
  if (phone.permission === 'undetermined') phone.permission = phone.answerToPermissionPrompt;
  return getPermissionsAsync();
}

export async function scheduleNotificationAsync({ identifier = randomUUID(), content, trigger }) {
  const request = { identifier, content, trigger };
  if (trigger?.type) phone.scheduled.set(identifier, request);
  else if (phone.permission === 'granted') phone.shown.push(request);
  return identifier;
}

export const getAllScheduledNotificationsAsync = async () => [...phone.scheduled.values()];
export const cancelScheduledNotificationAsync = async (identifier) =>
  phone.scheduled.delete(identifier);
export const cancelAllScheduledNotificationsAsync = async () => phone.scheduled.clear();
export const dismissAllNotificationsAsync = async () => phone.shown.splice(0);

export const getLastNotificationResponse = () => null;
export const clearLastNotificationResponse = jest.fn();

export function addNotificationResponseReceivedListener(listener) {
  phone.tapListeners.add(listener);
  return { remove: () => phone.tapListeners.delete(listener) };
}
