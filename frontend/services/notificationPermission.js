import { create } from 'zustand';
import { readPermission, requestPermission } from './localNotifications';

// "granted", "denied", "undetermined", or null until it has been read.
export const useNotificationPermission = create(() => ({ permission: null }));

export async function checkNotificationPermission() {
  const permission = await readPermission();
  useNotificationPermission.setState({ permission });
  return permission;
}

export async function askNotificationPermission() {
  if ((await checkNotificationPermission()) !== 'undetermined') return;
  useNotificationPermission.setState({ permission: await requestPermission() });
}
