import NetInfo from '@react-native-community/netinfo';

import { resolveUrl } from '../api/apiClient';

export function createNetwork(apiUrl) {
  // NetInfo's default reachability probe contacts a third-party host. The app uses only
  // `isConnected`, so the probe is pointed at the API and switched off.
  NetInfo.configure({
    reachabilityUrl: resolveUrl(apiUrl, '/health'),
    reachabilityShouldRun: () => false,
  });

  return {
    // `isConnected` is null while unknown, and a request is then worth trying.
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
    openSocket: (url) => new WebSocket(url),
  };
}
