import AsyncStorage from '@react-native-async-storage/async-storage';
import { keysStartingWith } from './userStorage';

const FORMAT = 1;

async function readEntry(key) {
  try {
    const entry = JSON.parse(await AsyncStorage.getItem(key));
    return entry.format === FORMAT && entry.lane && entry.url ? entry : null;
  } catch {
    return null;
  }
}

// One key per entry: a damaged one spoils no other and is never written over.
export function outboxStorage(userId) {
  const prefix = `outbox:${userId}:`;
  return {
    async readAll() {
      const stored = await Promise.all((await keysStartingWith(prefix)).map(readEntry));
      const entries = stored.filter(Boolean);
      return { entries, unreadable: stored.length - entries.length };
    },
    write: (entry) =>
      AsyncStorage.setItem(prefix + entry.id, JSON.stringify({ ...entry, format: FORMAT })),
    remove: (id) => AsyncStorage.removeItem(prefix + id),
    removeAll: async () => AsyncStorage.multiRemove(await keysStartingWith(prefix)),
  };
}
