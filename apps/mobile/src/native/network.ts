import NetInfo from '@react-native-community/netinfo';

import type { AppConfig, Network } from '../services';

export function createNetwork({ serverUrl }: AppConfig): Network {
  // The default reachabilityUrl is Google's, which would give Google every user's IP address.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
    useNativeReachability: false,
  });

  return {
    // Both values are null until known. Treating null as offline would flash the offline banner.
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
