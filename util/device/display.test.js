import { getBrightnessAsync } from 'expo-brightness';

import { display } from './display';

const USER_BRIGHTNESS = 0.4;
const mockScreen = {};

// iOS has one brightness value. On Android the app's value overrides the system's until restored.
jest.mock('expo-brightness', () => ({
  getBrightnessAsync: jest.fn(async () => mockScreen.override ?? mockScreen.systemBrightness),
  async setBrightnessAsync(brightness) {
    const isAndroid = require('react-native').Platform.OS === 'android';
    mockScreen[isAndroid ? 'override' : 'systemBrightness'] = brightness;
  },
  async restoreSystemBrightnessAsync() {
    mockScreen.override = null;
  },
}));

jest.mock('expo-keep-awake', () => ({
  async activateKeepAwakeAsync() {
    mockScreen.isKeptAwake = true;
  },
  async deactivateKeepAwake() {
    mockScreen.isKeptAwake = false;
  },
}));

const INITIAL_SCREEN = { systemBrightness: USER_BRIGHTNESS, override: null, isKeptAwake: false };

beforeEach(() => {
  Object.assign(mockScreen, INITIAL_SCREEN);
});

afterEach(() => display.restore());

test('brighten sets full brightness and keeps the screen awake', async () => {
  await display.brighten();

  expect(await getBrightnessAsync()).toBe(1);
  expect(mockScreen.isKeptAwake).toBe(true);
});

test("overlapping calls end at the user's brightness", async () => {
  await Promise.all([display.brighten(), display.restore(), display.brighten(), display.restore()]);

  expect(mockScreen).toEqual(INITIAL_SCREEN);
});

test('overlapping calls that end with brighten leave the screen bright', async () => {
  await Promise.all([display.brighten(), display.restore(), display.brighten()]);

  expect(await getBrightnessAsync()).toBe(1);
  expect(mockScreen.isKeptAwake).toBe(true);
});

test('a brightness that the user chose between two visits is the one restored', async () => {
  await display.brighten();
  await display.restore();
  mockScreen.systemBrightness = 0.7;

  await display.brighten();
  await display.restore();

  expect(await getBrightnessAsync()).toBe(0.7);
});

test('a failed call does not block later calls', async () => {
  getBrightnessAsync.mockRejectedValueOnce(new Error('no current activity'));
  await expect(display.brighten()).rejects.toThrow('no current activity');

  await display.restore();

  expect(mockScreen).toEqual(INITIAL_SCREEN);
});
