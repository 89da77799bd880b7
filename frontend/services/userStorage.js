import AsyncStorage from '@react-native-async-storage/async-storage';
import { currentUser } from './session';

export const userPrefix = (userId) => `user:${userId}:`;

// A JSON value on this device that belongs to the signed-in user and is wiped at sign-out.
export function userStorage(name) {
  const key = userPrefix(currentUser().id) + name;
  return {
    read: async () => JSON.parse(await AsyncStorage.getItem(key)),
    write: (value) => AsyncStorage.setItem(key, JSON.stringify(value)),
    remove: () => AsyncStorage.removeItem(key),
  };
}

export async function keysStartingWith(prefix) {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}
