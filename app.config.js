const { existsSync, readFileSync } = require('node:fs');
const path = require('node:path');

const sharedConfig = require('./app.shared.config');
const { dark, light } = require('./components/ui/palette.json');

const APPLICATION_ID = 'com.congressagenda.app';
const BUILD_NUMBER = 1;

/** Libraries and Expo's template declare these, and the app calls nothing that needs them. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'READ_CALENDAR',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'WRITE_CALENDAR',
  'WRITE_EXTERNAL_STORAGE',
  'WRITE_SETTINGS',
].map((name) => `android.permission.${name}`);

/** Release builds refuse cleartext HTTP, so any other `apiUrl` would give an app with no content. */
function assertHttpsUrl(apiUrl = '') {
  if (!/^https:\/\/[^\s?#]+$/.test(apiUrl) || !URL.canParse(apiUrl)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https URL such as https://api.example.com, got "${apiUrl}". ` +
        'See docs/release.md, or run "npm run dev" for development.',
    );
  }
}

/**
 * Gradle evaluates this file again after the prebuild, possibly in another environment. Only the
 * generated manifest tells whether the binary has the key, without which a map view crashes.
 */
function hasAndroidMapsKey(projectRoot) {
  const manifestPath = path.join(projectRoot, 'android/app/src/main/AndroidManifest.xml');
  return (
    existsSync(manifestPath) &&
    readFileSync(manifestPath, 'utf8').includes('com.google.android.geo.API_KEY')
  );
}

module.exports = function createConfig({ projectRoot }) {
  assertHttpsUrl(process.env.EXPO_PUBLIC_API_URL);

  return {
    ...sharedConfig,
    platforms: ['ios', 'android'],
    icon: './assets/icon.png',
    backgroundColor: light.background,
    ios: {
      bundleIdentifier: APPLICATION_ID,
      buildNumber: String(BUILD_NUMBER),
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APPLICATION_ID,
      versionCode: BUILD_NUMBER,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/monochrome-icon.png',
        backgroundColor: light.hero,
      },
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    },
    extra: { hasAndroidMapsKey: hasAndroidMapsKey(projectRoot) },
    plugins: [
      [
        'expo-build-properties',
        {
          android: {
            enableMinifyInReleaseBuilds: true,
            enableShrinkResourcesInReleaseBuilds: true,
          },
        },
      ],
      [
        'expo-calendar',
        {
          calendarPermission: 'Congress Agenda adds the sessions that you choose to your calendar.',
          remindersPermission: false,
        },
      ],
      ['expo-localization', { supportsRTL: false }],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        {
          image: './assets/splash-icon.png',
          imageWidth: 200,
          backgroundColor: light.hero,
          dark: { image: './assets/splash-icon.png', backgroundColor: dark.hero },
        },
      ],
      'expo-system-ui',
      ['react-native-maps', { androidGoogleMapsApiKey: process.env.ANDROID_GOOGLE_MAPS_API_KEY }],
    ],
  };
};
