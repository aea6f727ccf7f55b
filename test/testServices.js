import { act } from '@testing-library/react-native';

import { getEventTime } from './content';

/** An in-memory storage. `values` is its Map, and each method is a Jest mock. */
export function createMemoryStorage() {
  const values = new Map();
  return {
    values,
    getItem: jest.fn(async (key) => values.get(key) ?? null),
    setItem: jest.fn(async (key, value) => {
      values.set(key, value);
    }),
    removeItem: jest.fn(async (key) => {
      values.delete(key);
    }),
  };
}

/** Adds `getIsOnline`, `setIsOnline` and the list of opened `sockets` to the network service. */
function createTestNetwork(initialIsOnline) {
  const listeners = new Set();
  const sockets = [];
  let isOnline = initialIsOnline;

  return {
    sockets,
    getIsOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
    openSocket(url) {
      sockets.push({ url, close: jest.fn() });
      return sockets.at(-1);
    },
    async setIsOnline(newIsOnline) {
      isOnline = newIsOnline;
      await act(async () => listeners.forEach((listener) => listener(isOnline)));
    },
  };
}

/** The clock starts at `now` and advances with Jest's fake timers. */
export function createTestServices({
  now = getEventTime(1, '08:00'),
  isOnline = true,
  ...overrides
}) {
  const clockOffsetMs = Date.parse(now) - Date.now();
  const createAsyncMock = () => jest.fn().mockResolvedValue(true);

  return {
    apiUrl: 'https://api.example.com',
    appVersion: '1.0.0 (12)',
    clock: { now: () => Date.now() + clockOffsetMs },
    storage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    network: createTestNetwork(isOnline),
    appearance: { setTheme: jest.fn() },
    display: { brighten: createAsyncMock(), restore: createAsyncMock() },
    links: { open: createAsyncMock() },
    browser: { open: createAsyncMock() },
    calendar: { addEvent: createAsyncMock() },
    sharing: { shareText: createAsyncMock() },
    haptics: { tap: jest.fn() },
    images: { prefetch: createAsyncMock(), clearCache: createAsyncMock() },
    splashScreen: { hide: jest.fn() },
    NativeMap: null,
    ...overrides,
  };
}
