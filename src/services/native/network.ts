import NetInfo from '@react-native-community/netinfo';

import type { Network } from '../device';
import { createObservableValue } from '../observableValue';

/** Online means that the server at `apiUrl` answers, so no third party is probed. */
export function createNetwork(apiUrl: string): Network {
  const isOnline = createObservableValue(true);
  // configure() drops existing listeners, so it comes first.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/healthz`,
    useNativeReachability: false,
  });
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    isOnline.set(isConnected !== false && isInternetReachable !== false);
  });
  return { isOnline: isOnline.get, subscribe: isOnline.subscribe };
}
