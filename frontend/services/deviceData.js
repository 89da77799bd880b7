import AsyncStorage from '@react-native-async-storage/async-storage';
import { removeUserFolders } from './userFolder';
import { keysStartingWith, userPrefix } from './userStorage';

// Removes every user's cached data from the device, apart from one's. Unsent entries are not cache.
export async function wipeUserData({ except } = {}) {
  const keys = await keysStartingWith('user:');
  await AsyncStorage.multiRemove(keys.filter((key) => !key.startsWith(userPrefix(except))));
  removeUserFolders({ except });
}
