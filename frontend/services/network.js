import NetInfo from '@react-native-community/netinfo';
import { SERVER_URL } from './serverUrl';

// The default reachability check calls Google.
NetInfo.configure({
  reachabilityUrl: `${SERVER_URL}/health`,
  reachabilityTest: async (response) => response.ok,
});

// A clinic's server may be on a network with no internet, so any link counts as online.
export const watchNetwork = (report) =>
  NetInfo.addEventListener(({ isConnected }) => report(isConnected !== false));
