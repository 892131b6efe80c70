import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { Connectivity } from '../adapters';

export function createConnectivity(apiBaseUrl: string): Connectivity {
  // NetInfo probes a Google URL unless it is configured before the first subscription.
  NetInfo.configure({
    reachabilityUrl: `${apiBaseUrl}/health/live`,
    reachabilityMethod: 'HEAD',
    reachabilityTest: async (response) => response.status === 204,
    useNativeReachability: false,
  });

  // A suspended iOS app misses network changes, and its interrupted probe counts as a failure.
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') NetInfo.refresh().catch(console.warn);
  });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        // Both are null until the first probe answers.
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
