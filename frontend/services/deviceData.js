import AsyncStorage from '@react-native-async-storage/async-storage';
import { Image } from 'expo-image';
import { clearNotifications } from './localNotifications';
import { removeUserFolders } from './userFolder';
import { keysStartingWith, userPrefix } from './userStorage';

// What the device holds under no user's name: reminders, notifications and pictures.
export const clearTraces = () => Promise.all([clearNotifications(), Image.clearDiskCache()]);

// Removes every user's cached data from the device, apart from one's. Unsent entries are not cache.
export async function wipeUserData({ except } = {}) {
  const keys = await keysStartingWith('user:');
  await AsyncStorage.multiRemove(keys.filter((key) => !key.startsWith(userPrefix(except))));
  removeUserFolders({ except });
}
