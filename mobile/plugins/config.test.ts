/** @jest-environment node */
import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

// What a build would get, once every module's config plugin has run.
const config = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { cwd: join(__dirname, '..'), env: { ...process.env, EXPO_OFFLINE: '1' }, encoding: 'utf8' },
  ),
);
const { ios, android } = config._internal.modResults;

test('iOS asks for three things, and says why in both languages', () => {
  const reasons = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(reasons.sort()).toEqual(
    ['Camera', 'LocalNetwork', 'PhotoLibrary'].map((name) => `NS${name}UsageDescription`),
  );
  for (const key of reasons) {
    expect(config.locales.en.ios[key]).toBe(ios.infoPlist[key]);
    expect(config.locales.hr.ios[key]).toMatch(/^Za /);
  }
  expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
});

test('Android has no unused permission, reaches a local server and has room for edits', () => {
  const { manifest } = android.manifest;
  const kept = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
  expect(kept.map(({ $ }) => $['android:name'].split('.').at(-1)).sort()).toEqual([
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(manifest.application[0].$['android:usesCleartextTraffic']).toBe('true');
  expect(android.gradleProperties).toContainEqual(
    expect.objectContaining({ key: 'AsyncStorage_db_size_in_MB', value: '200' }),
  );
});
