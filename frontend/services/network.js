import NetInfo from '@react-native-community/netinfo';
import { onForeground } from './foreground';

// The reachability check calls Google every minute, and its answer is not used.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function watchNetwork(report) {
  // A clinic's server may be on a network with no internet, so any link counts as online.
  // `isConnected` would not do: it is false for a kind of link that the library does not know.
  const stopListening = NetInfo.addEventListener(({ type }) => report(type !== 'none'));
  // iOS tells an app in the background of no change, and a stale "offline" would hold the outbox.
  const stopRefreshing = onForeground(() => NetInfo.refresh());
  return () => {
    stopListening();
    stopRefreshing();
  };
}
