import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';

// Turns a wide video sideways even where the phone's rotation is locked. Returns the undoing.
export function fillDisplay({ wide }) {
  if (!wide) return undefined;
  // A tablet in split view refuses, and the sheet still covers the app.
  lockAsync(OrientationLock.LANDSCAPE).catch(() => {});
  return () => unlockAsync().catch(() => {});
}
