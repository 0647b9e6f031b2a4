import { execFileSync } from 'node:child_process';

// The configuration after every plugin has run, which is what `expo prebuild` writes.
function resolveNativeConfig(environment) {
  const args = ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'];
  const output = execFileSync(process.execPath, args, {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
  });
  const { ios, android } = JSON.parse(output)._internal.modResults;
  return { infoPlist: ios.infoPlist, manifest: android.manifest.manifest };
}

describe('a release build', () => {
  let config;

  beforeAll(() => {
    config = resolveNativeConfig({ APP_VARIANT: '', API_URL: 'https://api.example.com' });
  });

  test('declares only the Android permissions that the app uses', () => {
    const names = config.manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
    expect(names.sort()).toEqual([
      'CAMERA',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'RECORD_AUDIO',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('gives each iOS permission a purpose string of its own', () => {
    const purposeEntries = Object.entries(config.infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );
    const ownPurpose = expect.stringMatching(/^Twofoil /);
    expect(Object.fromEntries(purposeEntries)).toEqual({
      NSCameraUsageDescription: ownPurpose,
      NSMicrophoneUsageDescription: ownPurpose,
      NSPhotoLibraryAddUsageDescription: ownPurpose,
      NSPhotoLibraryUsageDescription: ownPurpose,
      // A build phase of expo-dev-client removes this key from a release.
      NSLocalNetworkUsageDescription: expect.stringMatching(/^Expo Dev Launcher /),
    });
  });

  test('declares no background mode or service', () => {
    expect(config.infoPlist.UIBackgroundModes).toBeUndefined();
    expect(config.manifest.application[0].service).toBeUndefined();
  });

  test('refuses plain HTTP', () => {
    expect(config.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
    expect(config.manifest.application[0].$['android:usesCleartextTraffic']).toBeUndefined();
  });
});

test('a development build may use plain HTTP on the local network', () => {
  const environment = { APP_VARIANT: 'development', API_URL: 'http://192.168.1.20:8080' };
  const { infoPlist } = resolveNativeConfig(environment);
  expect(infoPlist.NSAppTransportSecurity.NSAllowsLocalNetworking).toBe(true);
});
