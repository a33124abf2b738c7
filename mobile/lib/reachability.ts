import NetInfo from '@react-native-community/netinfo';
import { serverUrl } from './serverAddress';

// Left alone, netinfo asks Google, and calls a club's LAN offline although our server is on it.
NetInfo.configure({
  reachabilityUrl: serverUrl('/health'),
  reachabilityMethod: 'GET',
  reachabilityTest: async (response) => response.ok,
  reachabilityShortTimeout: 3000,
  useNativeReachability: false,
});

export function onReachabilityChange(listener: (isReachable: boolean) => void): void {
  NetInfo.addEventListener(({ isInternetReachable }) => {
    // It is null while a check is under way.
    if (typeof isInternetReachable === 'boolean') listener(isInternetReachable);
  });
  // Where Chromium offers `navigator.connection`, netinfo listens only to that, which can miss these.
  for (const event of ['online', 'offline']) globalThis.addEventListener?.(event, checkReachability);
}

export function checkReachability(): void {
  void NetInfo.refresh();
}
