import { execFileSync } from 'node:child_process';

function generateNativeConfiguration(buildProfile) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      encoding: 'utf8',
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        DOVELET_BUILD: buildProfile,
      },
    },
  );
  const { android, ios } = JSON.parse(output)._internal.modResults;
  const { manifest } = android.manifest;
  const listPermissions = (isRemoved) =>
    manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();
  return {
    manifest,
    requested: listPermissions(false),
    removed: listPermissions(true),
    infoPlist: ios.infoPlist,
  };
}

const release = generateNativeConfiguration('');

test('the AndroidManifest keeps only the camera and two install-time permissions', () => {
  expect(release.requested).toEqual(['CAMERA', 'DETECT_SCREEN_CAPTURE', 'VIBRATE']);
  // Library manifests are merged at build time, so each of these needs an explicit removal.
  expect(release.removed).toEqual([
    'ACCESS_NETWORK_STATE',
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'READ_MEDIA_IMAGES',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('Android backup is off', () => {
  expect(release.manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('the Info.plist asks for the camera only', () => {
  expect(
    Object.keys(release.infoPlist).filter((key) =>
      /UsageDescription|Bonjour|BackgroundModes|FileSharing/.test(key),
    ),
  ).toEqual(['NSCameraUsageDescription']);
});

test('a development build can reach Metro', () => {
  const { requested, infoPlist } = generateNativeConfiguration('development');
  expect(requested).toContain('INTERNET');
  expect(infoPlist).toHaveProperty('NSLocalNetworkUsageDescription');
});
