import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { root } from './lib/run.mjs';
import { setUp } from './lib/setUp.mjs';

// Generates the iOS and Android projects in a scratch folder, and checks what a build would be made from.
const CONFIG_INPUTS = [
  'mobile/app.config.ts',
  'mobile/package.json',
  'mobile/plugins',
  'mobile/assets',
  'core/src/linkedPaths.json',
];
const UNSET = {
  EXPO_PUBLIC_SERVER_URL: '',
  EXPO_PUBLIC_APPLE_TEAM_ID: '',
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: '',
};
const CLUB = { EXPO_PUBLIC_SERVER_URL: 'https://club.example' };
const IOS = 'ios/PickleballScoreboard';
const IOS_REASONS = [
  'CalendarsFullAccess',
  'Calendars',
  'Camera',
  'LocationWhenInUse',
  'Motion',
  'PhotoLibrary',
  'RemindersFullAccess',
  'Reminders',
];
const ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'VIBRATE',
];

const read = (...parts) => fs.readFileSync(path.resolve(root, ...parts), 'utf8');
const found = (text, pattern) => new Set([...text.matchAll(pattern)].map(([, name]) => name));

function expo(cwd, settings, ...args) {
  const env = { ...process.env, ...UNSET, ...settings, CI: '1' };
  return promisify(execFile)(process.execPath, [path.join(root, 'node_modules/expo/bin/cli'), ...args], {
    cwd,
    env,
  });
}

async function generate(name, settings) {
  const folder = path.join(root, '.cache/native', name);
  fs.rmSync(folder, { recursive: true, force: true });
  for (const input of CONFIG_INPUTS)
    fs.cpSync(path.join(root, input), path.join(folder, input), { recursive: true });
  const project = path.join(folder, 'mobile');
  await expo(project, settings, 'prebuild', '--no-install');
  return {
    project,
    info: read(project, IOS, 'Info.plist'),
    entitlements: read(project, IOS, 'PickleballScoreboard.entitlements'),
    manifest: read(project, 'android/app/src/main/AndroidManifest.xml'),
  };
}

function checkIos({ project, info }) {
  assert.match(
    info,
    /UIApplicationSceneManifest[^]*UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate/,
  );
  assert.match(info, /RCTAsyncStorageExcludeFromBackup<\/key>\s*<false\/>/);
  const translations = Object.keys(JSON.parse(read('mobile/plugins/permissionReasons.json'))).map(
    (language) => read(project, IOS, `Supporting/${language}.lproj/InfoPlist.strings`),
  );
  for (const text of [info, ...translations])
    assert.deepEqual(found(text, /NS(\w+)UsageDescription/g), new Set(IOS_REASONS));
}

function checkAndroid({ project, manifest }) {
  // Gradle merges each library's manifest into the app's.
  const libraries = Object.keys(JSON.parse(read('mobile/package.json')).dependencies)
    .map((name) => path.join(root, 'node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter((file) => fs.existsSync(file))
    .map((file) => read(file));
  const asked = found([manifest, ...libraries].join(''), /<uses-permission\s+android:name="[\w.]+\.(\w+)"/g);
  for (const removed of found(manifest, /\.(\w+)"[^>]* tools:node="remove"/g)) asked.delete(removed);
  assert.deepEqual(asked, new Set(ANDROID_PERMISSIONS));
  assert.deepEqual(
    found(manifest, /android:host="club\.example" android:pathPrefix="([^"]+)"/g),
    new Set(JSON.parse(read('core/src/linkedPaths.json'))),
  );
  assert.match(read(project, 'android/gradle.properties'), /AsyncStorage_db_size_in_MB=200/);
}

await setUp();
const [free, paid] = await Promise.all([
  generate('free', CLUB),
  generate('paid', {
    ...CLUB,
    EXPO_PUBLIC_APPLE_TEAM_ID: 'ABCDE12345',
    EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: 'club.apps.googleusercontent.com',
  }),
]);
for (const generated of [free, paid]) {
  checkIos(generated);
  checkAndroid(generated);
}
assert.doesNotMatch(free.entitlements, /<key>/);
assert.deepEqual(
  found(paid.entitlements, /<key>(.*)<\/key>/g),
  new Set(['com.apple.developer.applesignin', 'com.apple.developer.associated-domains']),
);
assert.match(paid.entitlements, /applinks:club\.example/);
assert.match(paid.info, /com\.googleusercontent\.apps\.club/);

const plainHttp = { EXPO_PUBLIC_SERVER_URL: 'http://192.168.1.20:8080' };
await assert.rejects(
  expo(
    path.join(root, 'mobile'),
    plainHttp,
    'export',
    '--platform',
    'android',
    '--output-dir',
    '../.cache/native/refused',
  ),
  /Android refuses an http:\/\/ server/,
);
console.log('The generated iOS and Android projects are as expected.');
