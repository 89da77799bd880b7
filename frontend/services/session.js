import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { tokenStore } from './tokenStore';

const USER_KEY = 'session-user';

// `token` says whether someone is signed in. `user` outlives it, so closing screens can still draw.
export const useSession = create(() => ({
  restored: false,
  token: null,
  user: null,
  expired: false,
  followsSomeoneElse: false,
  lostCriticalValue: false,
}));

export const useUser = () => useSession((session) => session.user);
export const currentUser = () => useSession.getState().user;

export async function restoreSession() {
  try {
    const user = JSON.parse(await AsyncStorage.getItem(USER_KEY));
    // iOS keeps the keychain through a reinstall, so a token may outlive its user.
    useSession.setState({ user, token: user && (await tokenStore.read()) });
  } catch {
    // Signing in again repairs an unreadable session.
  }
  useSession.setState({ restored: true });
}

// A browser's tabs share one stored session, so they sign in and out together.
export const followStoredSession = () =>
  tokenStore.watch((token) => (token ? restoreSession() : useSession.setState({ token: null })));

export async function rememberUser(user) {
  const session = useSession.getState();
  if (!session.token || session.user.id !== user.id) return;
  useSession.setState({ user });
  await AsyncStorage.setItem(USER_KEY, JSON.stringify(user));
}

export async function startSession({ token, user }) {
  const before = currentUser();
  const followsSomeoneElse = Boolean(before) && before.id !== user.id;
  // In this order, a crash part-way never pairs one person's token with another's data.
  await tokenStore.remove();
  await AsyncStorage.setItem(USER_KEY, JSON.stringify(user));
  await tokenStore.write(token);
  useSession.setState({
    token,
    user,
    expired: false,
    followsSomeoneElse,
    lostCriticalValue: false,
  });
}

export async function endSession({ expired = false } = {}) {
  useSession.setState({ token: null, expired });
  await tokenStore.remove();
  await AsyncStorage.setItem(USER_KEY, JSON.stringify(expired ? { id: currentUser().id } : null));
}
