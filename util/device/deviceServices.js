import AsyncStorage from '@react-native-async-storage/async-storage';
import { nativeApplicationVersion, nativeBuildVersion } from 'expo-application';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Image } from 'expo-image';
import * as SplashScreen from 'expo-splash-screen';
import { openBrowserAsync } from 'expo-web-browser';
import { Appearance, Share } from 'react-native';

import { calendar } from './calendar';
import { display } from './display';
import { links } from './links';
import { NativeMap } from './NativeMap';
import { createNetwork } from './network';
import { secureStorage } from './secureStorage';

/**
 * Call once, before the first render.
 * @returns {import('../../context/ServicesContext').Services}
 */
export function createDeviceServices(apiUrl) {
  SplashScreen.preventAutoHideAsync();

  return {
    apiUrl,
    appVersion: `${nativeApplicationVersion} (${nativeBuildVersion})`,
    clock: { now: Date.now },
    storage: AsyncStorage,
    secureStorage,
    network: createNetwork(apiUrl),
    appearance: {
      setTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
    },
    display,
    links,
    browser: { open: openBrowserAsync },
    calendar,
    sharing: { shareText: (message) => Share.share({ message }) },
    haptics: {
      // A phone without a vibration motor rejects, and the tap needs no other feedback.
      tap: () => impactAsync(ImpactFeedbackStyle.Light).catch(() => {}),
    },
    images: {
      prefetch: (url) => Image.prefetch(url, 'disk'),
      clearCache: () => Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]),
    },
    splashScreen: { hide: SplashScreen.hide },
    NativeMap,
  };
}
