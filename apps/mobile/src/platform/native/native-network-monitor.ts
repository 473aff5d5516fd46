import NetInfo from '@react-native-community/netinfo';
import { Emitter } from '../../storage/emitter';
import type { NetworkMonitor } from '../network-monitor';

export function createNativeNetworkMonitor(apiUrl: string): NetworkMonitor {
  // The default reachabilityUrl is a third party's. configure() removes earlier listeners.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/v1/health`,
    reachabilityMethod: 'HEAD',
    reachabilityTest: (response) => Promise.resolve(response.status === 204),
  });

  const emitter = new Emitter();
  let isOnline = true;

  NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    const wasOnline = isOnline;
    // Both flags are null until the first check completes.
    isOnline = isConnected !== false && isInternetReachable !== false;
    if (isOnline !== wasOnline) emitter.notifyListeners();
  });

  return {
    isOnline: () => isOnline,
    subscribe: emitter.subscribe,
    async refresh() {
      await NetInfo.refresh();
    },
  };
}
