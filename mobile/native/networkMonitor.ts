import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../lib/services';

export function createNetworkMonitor(apiUrl: string): NetworkMonitor {
  // By default NetInfo probes a Google URL.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: (response) => Promise.resolve(response.status === 200),
  });
  return {
    // Both fields are null until known, which counts as online.
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
        listener(isConnected !== false && isInternetReachable !== false);
      }),
  };
}
