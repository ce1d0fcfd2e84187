import { execa } from 'execa';
import { expect, test } from 'vitest';
import { MOBILE_DIR } from '../lib/paths';

// What the config plugins would write into the native projects.
const { stdout } = await execa('expo', ['config', '--type', 'introspect', '--json'], {
  cwd: MOBILE_DIR,
  preferLocal: true,
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});
const config = JSON.parse(stdout);
const { ios, android } = config._internal.modResults;

test('iOS has a text in each language for what its libraries link, and for nothing else', () => {
  const needed = ['NSLocationWhenInUseUsageDescription', 'NSMotionUsageDescription'];
  const described = (keys) =>
    Object.keys(keys)
      .filter((key) => key.endsWith('UsageDescription') && keys[key])
      .sort();
  for (const keys of [ios.infoPlist, config.locales.en.ios, config.locales.fi.ios]) {
    expect(described(keys)).toEqual(needed);
  }
  expect(ios.infoPlist.ITSAppUsesNonExemptEncryption).toBe(false);
  expect(ios.infoPlist.UIBackgroundModes ?? []).toEqual([]);
});

test('Android asks for precise location in the foreground only, and makes no cloud backup', () => {
  const { manifest } = android.manifest;
  const handling = Object.fromEntries(
    manifest['uses-permission'].map(({ $ }) => [
      $['android:name'].split('.').at(-1),
      $['tools:node'] ?? 'ask',
    ]),
  );
  expect(handling).toMatchObject({ ACCESS_FINE_LOCATION: 'ask', ACCESS_BACKGROUND_LOCATION: 'remove' });
  expect(handling).not.toHaveProperty('ACTIVITY_RECOGNITION');
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});
