import { execSync } from 'node:child_process';
import path from 'node:path';

const HOST = 'tenlo.example.com';

const config = JSON.parse(
  execSync('npx expo config --type introspect --json', {
    cwd: path.join(__dirname, '../..'),
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: `https://${HOST}`,
    },
  }),
);
const { infoPlist, entitlements } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;
const [application] = manifest.application;
const promptKeys = Object.keys(infoPlist)
  .filter((key) => key.endsWith('UsageDescription'))
  .sort();

test('iOS asks only for the camera and for location while in use', () => {
  expect(promptKeys).toEqual(['NSCameraUsageDescription', 'NSLocationWhenInUseUsageDescription']);
  expect(infoPlist.UIBackgroundModes).toBeUndefined();
});

test("neither platform registers the dev client's scheme", () => {
  expect(JSON.stringify([infoPlist, manifest])).not.toContain('exp+tenlo');
});

test.each(['en', 'es'])('every iOS permission prompt has a text in %s', (language) => {
  expect(Object.keys(config.locales[language].ios).sort()).toEqual(promptKeys);
});

test('Android asks for no microphone, storage or background location', () => {
  const permissions = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

  expect(permissions.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'INTERNET',
    'VIBRATE',
  ]);
});

test('neither platform allows cleartext traffic', () => {
  expect(infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: false,
  });
  expect(application.$['android:usesCleartextTraffic']).toBe('false');
});

test("iOS associates links and passkeys with the API's host", () => {
  expect(entitlements['com.apple.developer.associated-domains']).toEqual([
    `applinks:${HOST}`,
    `webcredentials:${HOST}`,
  ]);
});

test("Android verifies invitation links of the API's host", () => {
  const { data } = application.activity[0]['intent-filter'].find(
    ({ $ }) => $?.['android:autoVerify'],
  );

  expect(data[0].$).toEqual({
    'android:scheme': 'https',
    'android:host': HOST,
    'android:pathPrefix': '/invite/',
  });
});
