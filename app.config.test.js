import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import createConfig from './app.config';

const API_URL = 'https://api.example.com';
const MAPS_KEY_NAME = 'com.google.android.geo.API_KEY';

function runExpoConfig(projectRoot, environment) {
  const args = ['config', projectRoot, '--type', 'introspect', '--json'];
  return spawnSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    encoding: 'utf8',
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1', ...environment },
  });
}

function introspectRelease(environment) {
  const { stdout } = runExpoConfig(__dirname, { EXPO_PUBLIC_API_URL: API_URL, ...environment });
  const { android, ios } = JSON.parse(stdout)._internal.modResults;
  return { manifest: android.manifest.manifest, android, infoPlist: ios.infoPlist };
}

const getNames = (elements = []) => elements.map(({ $ }) => $['android:name']);

describe('the introspected release configuration', () => {
  let release;
  const getPermissions = (isRemoved) =>
    getNames(
      release.manifest['uses-permission'].filter(
        ({ $ }) => ($['tools:node'] === 'remove') === isRemoved,
      ),
    );

  beforeAll(() => {
    release = introspectRelease();
  });

  test('requests only the network and vibration on Android', () => {
    expect(getPermissions(false).sort()).toEqual([
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });

  test.each([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
    'READ_CALENDAR',
    'WRITE_CALENDAR',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_SETTINGS',
  ])("removes %s when Gradle merges a library's manifest", (name) => {
    expect(getPermissions(true)).toContain(`android.permission.${name}`);
  });

  test('describes only the calendar permission on iOS', () => {
    const keys = Object.keys(release.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(keys.sort()).toEqual([
      'NSCalendarsFullAccessUsageDescription',
      'NSCalendarsUsageDescription',
    ]);
  });

  test('excludes the secure store from Android backups', () => {
    expect(release.manifest.application[0].$).toMatchObject({
      'android:fullBackupContent': '@xml/secure_store_backup_rules',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
  });

  test('keeps the layout left-to-right', () => {
    expect(release.infoPlist.ExpoLocalization_supportsRTL).toBe(false);
    expect(release.android.strings.resources.string).toContainEqual({
      $: expect.objectContaining({ name: 'ExpoLocalization_supportsRTL' }),
      _: 'false',
    });
  });

  test.each([
    'android.enableMinifyInReleaseBuilds',
    'android.enableShrinkResourcesInReleaseBuilds',
  ])('sets the Gradle property %s', (key) => {
    expect(release.android.gradleProperties).toContainEqual({
      type: 'property',
      key,
      value: 'true',
    });
  });

  test('holds a Google Maps key only when one is given', () => {
    const { manifest } = introspectRelease({ ANDROID_GOOGLE_MAPS_API_KEY: 'test-key' });

    expect(getNames(manifest.application[0]['meta-data'])).toContain(MAPS_KEY_NAME);
    expect(getNames(release.manifest.application[0]['meta-data'])).not.toContain(MAPS_KEY_NAME);
  });
});

describe('createConfig', () => {
  let projectRoot;

  beforeEach(() => {
    projectRoot = mkdtempSync(path.join(tmpdir(), 'congress-agenda-config-'));
    process.env.EXPO_PUBLIC_API_URL = API_URL;
  });

  afterEach(() => {
    rmSync(projectRoot, { recursive: true });
    delete process.env.EXPO_PUBLIC_API_URL;
  });

  test.each(['', 'http://api.example.com', 'api.example.com', 'https://', `${API_URL} `])(
    'rejects the API URL "%s"',
    (apiUrl) => {
      process.env.EXPO_PUBLIC_API_URL = apiUrl;

      expect(() => createConfig({ projectRoot })).toThrow('EXPO_PUBLIC_API_URL must be an https');
    },
  );

  test.each([
    [`<meta-data android:name="${MAPS_KEY_NAME}" android:value="test-key"/>`, true],
    ['<application/>', false],
  ])('with the generated manifest %s, hasAndroidMapsKey is %p', (manifestText, expected) => {
    const manifestDirectory = path.join(projectRoot, 'android/app/src/main');
    mkdirSync(manifestDirectory, { recursive: true });
    writeFileSync(path.join(manifestDirectory, 'AndroidManifest.xml'), manifestText);

    expect(createConfig({ projectRoot }).extra.hasAndroidMapsKey).toBe(expected);
  });
});

test('the Expo CLI fails at the release root without an API URL', () => {
  const { status, stderr } = runExpoConfig(__dirname);

  expect(status).toBe(1);
  expect(stderr).toContain('EXPO_PUBLIC_API_URL must be an https URL');
});

test('the dev root needs no API URL', () => {
  const { stdout } = runExpoConfig(path.join(__dirname, 'dev'));

  expect(JSON.parse(stdout).name).toBe('Congress Agenda');
});
