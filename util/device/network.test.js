import NetInfo from '@react-native-community/netinfo';

import { createNetwork } from './network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

test('the reachability probe targets no third-party host', () => {
  createNetwork('https://api.example.com/');

  expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe('https://api.example.com/health');
});

test.each([
  [{ isConnected: false }, false],
  [{ isConnected: null }, true],
  [{ isConnected: true, isInternetReachable: false }, true],
])('%j gives isOnline %s', (state, expectedIsOnline) => {
  const listener = jest.fn();
  createNetwork('https://api.example.com').subscribe(listener);

  NetInfo.addEventListener.mock.lastCall[0](state);

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});
