import AsyncStorage from '@react-native-async-storage/async-storage';
import { Image } from 'expo-image';

import { version } from '../../package.json';
import { createNetwork } from '../../util/device/network';
import { createClock, getApiUrl } from './environment';
import './preview.css';
import { createFontScaleEmulator } from './fontScale';

/** Returns a stand-in that appends its calls to `window.deviceCalls`, where browser tests read them. */
function createRecorder(name, runInBrowser = () => {}) {
  return async (argument) => {
    window.deviceCalls.push({ name, argument });
    await runInBrowser(argument);
  };
}

function openLink(url) {
  if (!url.startsWith('https:')) throw new Error(`the browser preview has no app for ${url}`);
  window.open(url, '_blank', 'noopener');
}

const secureStorage = {
  getItem: (key) => AsyncStorage.getItem(`secure:${key}`),
  setItem: (key, value) => AsyncStorage.setItem(`secure:${key}`, value),
  removeItem: (key) => AsyncStorage.removeItem(`secure:${key}`),
};

/** Returns the browser preview's services. The page's `?api=` and `?now=` override the defaults. */
export function createServices() {
  const parameters = new URLSearchParams(window.location.search);
  const apiUrl = parameters.get('api') ?? getApiUrl(window.location.hostname);
  // A query string decodes the "+" of an offset as a space.
  const startTime = parameters.get('now')?.replace(' ', '+');
  window.deviceCalls = [];
  window.setFontScale = createFontScaleEmulator();

  return {
    apiUrl,
    appVersion: `${version} (preview)`,
    clock: createClock(startTime),
    storage: AsyncStorage,
    secureStorage,
    network: createNetwork(apiUrl),
    appearance: { setTheme: () => {} },
    display: {
      brighten: createRecorder('display.brighten'),
      restore: createRecorder('display.restore'),
    },
    links: { open: createRecorder('links.open', openLink) },
    browser: { open: createRecorder('browser.open', openLink) },
    calendar: { addEvent: createRecorder('calendar.addEvent', console.info) },
    sharing: { shareText: createRecorder('sharing.shareText', console.info) },
    haptics: { tap: () => {} },
    images: { prefetch: (url) => Image.prefetch(url), clearCache: async () => {} },
    splashScreen: { hide: () => {} },
    NativeMap: null,
  };
}
