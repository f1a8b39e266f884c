import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { scratchFolder } from '../apps/api/src/testing/scratch.ts';
import mobile from '../apps/mobile/package.json';
import { ROOT } from '../scripts/paths.ts';
import { runCommand } from '../scripts/run-command.ts';

// Prebuild rewrites package.json, so it runs on a copy.
const app = scratchFolder();
afterAll(app.remove);
for (const name of ['app.config.ts', 'package.json', 'assets'])
  cpSync(join(ROOT, 'apps/mobile', name), join(app.path, name), { recursive: true });
symlinkSync(join(ROOT, 'node_modules'), join(app.path, 'node_modules'));
await runCommand([process.execPath, join(ROOT, 'node_modules/expo/bin/cli'), 'prebuild', '--no-install'], {
  cwd: app.path,
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1', NODE_ENV: 'production' },
});

test('Android asks only for what the app uses', () => {
  // Gradle merges each library's manifest into the app's, less what the app's own removes.
  const manifests = [
    join(app.path, 'android/app/src/main/AndroidManifest.xml'),
    ...Object.keys(mobile.dependencies)
      .map((name) => join(ROOT, 'node_modules', name, 'android/src/main/AndroidManifest.xml'))
      .filter(existsSync),
  ];
  const tags = manifests.flatMap(
    (path) => readFileSync(path, 'utf8').match(/<uses-permission\s[^>]*>/g) ?? [],
  );
  const nameOf = (tag) => /android:name="(?:android\.permission\.)?([^"]+)"/.exec(tag)[1];
  const removed = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameOf);
  expect([...new Set(tags.map(nameOf))].filter((name) => !removed.includes(name)).sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    // Scheduled reminders outlive a restart.
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
  ]);
});

test('iOS asks only for what the app uses, and runs nothing in the background', () => {
  const plist = readFileSync(join(app.path, 'ios/Salon/Info.plist'), 'utf8');
  expect(plist.match(/\w+UsageDescription/g).sort()).toEqual([
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  expect(plist).not.toContain('UIBackgroundModes');
  expect(plist).toMatch(/<key>NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
});
