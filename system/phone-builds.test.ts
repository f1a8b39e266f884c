import { cpSync, existsSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { updateChain } from '@salon/contract/chain';
import { afterAll, expect, test } from 'vitest';
import { spawnSalon } from '../apps/api/src/testing/salon-process.ts';
import { scratchFolder, scratchLocation } from '../apps/api/src/testing/scratch.ts';
import { signIn } from '../apps/api/src/testing/sign-in.ts';
import mobile from '../apps/mobile/package.json';
import { ROOT } from '../scripts/paths.ts';
import { runCommand, tryCommand } from '../scripts/run-command.ts';

// Branding and prebuild both write into the app's folder, so they run on a copy.
const copy = scratchFolder();
afterAll(copy.remove);
const app = join(copy.path, 'apps/mobile');
for (const name of ['app.config.ts', 'package.json', 'assets', 'plugins', 'scripts'])
  cpSync(join(ROOT, 'apps/mobile', name), join(app, name), { recursive: true });
cpSync(join(ROOT, 'package.json'), join(copy.path, 'package.json'));
symlinkSync(join(ROOT, 'node_modules'), join(copy.path, 'node_modules'));
const read = (path) => readFileSync(join(app, path), 'utf8');

const { dataDir, url, remove } = await scratchLocation();
const server = await spawnSalon(['demo', '--empty', '--data', dataDir, '--database', url]);
afterAll(() => server.stop().then(remove));
const admin = await signIn(server, 'admin@demo.example');
await admin.call(updateChain, {
  body: { name: 'Snip', nameTranslations: { ja: 'スニップ' }, accent: '#0055AA' },
});
await runCommand([process.execPath, join(app, 'scripts/brand.mjs'), server.url]);

const EXPO = [process.execPath, join(ROOT, 'node_modules/expo/bin/cli')];
const OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1', NODE_ENV: 'production' };
writeFileSync(join(app, 'firebase.json'), '{"made": "up"}');
await runCommand([...EXPO, 'prebuild', '--no-install'], {
  cwd: app,
  env: { ...OFFLINE, EXPO_PUBLIC_API_URL: 'https://snip.example', GOOGLE_SERVICES_JSON: './firebase.json' },
});
const ANDROID = 'android/app/src/main';

test('Android asks only for what the app uses', () => {
  // Gradle merges each library's manifest into the app's, less what the app's own removes.
  const manifests = [
    join(app, ANDROID, 'AndroidManifest.xml'),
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
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
  ]);
});

test('iOS has a text in both languages for each permission that it links, and runs nothing in the background', () => {
  const plist = read('ios/Snip/Info.plist');
  expect(plist.match(/\w+UsageDescription/g).sort()).toEqual([
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    // Never asked for, but expo-location links CoreMotion.
    'NSMotionUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  const japanese = read('ios/Snip/Supporting/ja.lproj/InfoPlist.strings');
  expect(japanese.match(/\w+UsageDescription/g).sort()).toEqual(plist.match(/\w+UsageDescription/g).sort());
  expect(plist).not.toContain('$(PRODUCT_NAME) to');
  expect(plist).not.toContain('UIBackgroundModes');
  expect(plist).toMatch(/<key>NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
});

test('one command gives both apps the chain’s name, colour and icon', async () => {
  expect(read('ios/Snip/Supporting/ja.lproj/InfoPlist.strings')).toContain('スニップ');
  expect(read(`${ANDROID}/res/values/strings.xml`)).toContain('>Snip<');
  expect(read(`${ANDROID}/res/values-b+ja/strings.xml`)).toContain('スニップ');
  expect(read(`${ANDROID}/res/values/colors.xml`)).toContain('"notification_icon_color">#0055AA');
  const icon = await (await fetch(`${server.url}/api/v1/chain/icons/icon-1024.png`)).arrayBuffer();
  expect(readFileSync(join(app, 'assets/icon.png')).equals(Buffer.from(icon))).toBe(true);
  for (const picture of ['splashscreen_logo', 'notification_icon'])
    expect(existsSync(join(app, ANDROID, `res/drawable-xhdpi/${picture}.png`)), picture).toBe(true);
});

test('both apps claim the server’s links, and Android gets Firebase and a backup of all but the token', () => {
  const manifest = read(`${ANDROID}/AndroidManifest.xml`);
  expect(read('ios/Snip/Snip.entitlements')).toContain('applinks:snip.example');
  expect(manifest).toMatch(/autoVerify="true".*android:host="snip.example" android:pathPrefix="\/t\/"/s);
  expect(manifest).not.toContain('usesCleartextTraffic');
  expect(read('android/app/google-services.json')).toBe('{"made": "up"}');
  for (const attribute of ['fullBackupContent', 'dataExtractionRules']) {
    const rules = read(`${ANDROID}/res/${new RegExp(`${attribute}="@(xml/\\w+)"`).exec(manifest)[1]}.xml`);
    expect(rules).toContain('<exclude domain="sharedpref" path="SecureStore.xml"/>');
    expect(rules).not.toContain('<include');
  }
});

test('a trial build may use plain HTTP, and a production build may not', async () => {
  const configFor = (profile) =>
    tryCommand([...EXPO, 'config', '--type', 'introspect', '--json'], {
      cwd: app,
      env: { ...OFFLINE, EXPO_PUBLIC_API_URL: 'http://127.0.0.1:3000', EAS_BUILD_PROFILE: profile },
    });
  expect((await configFor('preview')).output).toContain('"android:usesCleartextTraffic":"true"');
  expect(await configFor('production')).toMatchObject({ ok: false });
});
