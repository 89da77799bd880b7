import AsyncStorage from '@react-native-async-storage/async-storage';
import { onOtherTabWrite } from './otherTabs';
import { keysStartingWith } from './userStorage';

const FORMAT = 1;

function parseEntry(text) {
  try {
    const entry = JSON.parse(text);
    return entry.format === FORMAT && entry.lane && entry.url ? entry : null;
  } catch {
    return null;
  }
}

const readEntry = (key) => AsyncStorage.getItem(key).then(parseEntry, () => null);

const readStored = async (prefix) => Promise.all((await keysStartingWith(prefix)).map(readEntry));

// For when nobody is signed in.
export const everyonesEntries = () =>
  readStored('outbox:').then(
    (stored) => stored.filter(Boolean),
    () => [],
  );

// One key per entry: a damaged one spoils no other and is never written over.
export function outboxStorage(userId) {
  const prefix = `outbox:${userId}:`;
  return {
    async readAll() {
      const stored = await readStored(prefix);
      const entries = stored.filter(Boolean);
      return { entries, unreadable: stored.length - entries.length };
    },
    write: (entry) =>
      AsyncStorage.setItem(prefix + entry.id, JSON.stringify({ ...entry, format: FORMAT })),
    remove: (id) => AsyncStorage.removeItem(prefix + id),
    // Calls `listener(id, entry)` for another tab's changes, with null for a removal.
    watch: (listener) =>
      onOtherTabWrite(
        (key, text) =>
          key.startsWith(prefix) && listener(key.slice(prefix.length), parseEntry(text)),
      ),
    removeAll: async () => AsyncStorage.multiRemove(await keysStartingWith(prefix)),
  };
}
