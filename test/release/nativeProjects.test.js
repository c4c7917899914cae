import assert from 'node:assert/strict';
import { readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { before, test } from 'node:test';
import { APP, ROOT } from '../../scripts/project.js';
import { copyOfCheckout, expo, run } from './support.js';

const SETTINGS = {
  APP_ID: 'org.example.clubs',
  APP_BUILD: '42',
  EXPO_PUBLIC_SERVER_URL: 'https://clubs.example.org',
};

const FIREBASE_FILES = {
  'google-services.json': JSON.stringify({ project_info: { project_id: 'example' } }),
  'GoogleService-Info.plist':
    '<plist version="1.0"><dict><key>PROJECT_ID</key><string>example</string></dict></plist>',
};

const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const AUTOLINKING = join(APP, 'node_modules/expo/bin/autolinking');

/** Makes both native projects in a copy of the checkout that also has these files in app/. */
async function prebuild(files) {
  const copy = await copyOfCheckout();
  const cwd = join(copy, 'app');
  for (const folder of ['node_modules', 'app/node_modules'])
    symlinkSync(join(ROOT, folder), join(copy, folder));
  for (const [name, content] of Object.entries(files)) writeFileSync(join(cwd, name), content);
  await expo(['prebuild', '--no-install'], { cwd, env: SETTINGS });

  return {
    read: (file) => readFileSync(join(cwd, file), 'utf8'),
    async linkedFirebase(platform) {
      const args = [AUTOLINKING, 'react-native-config', '--json', '--platform', platform];
      const linked = Object.keys(JSON.parse(await run(process.execPath, args, { cwd })).dependencies);
      assert.ok(linked.includes('react-native-screens'));
      return linked.filter((name) => name.includes('firebase')).sort();
    },
  };
}

let plain;
before(async () => (plain = await prebuild({})));

test("both projects carry the operator's identifier and build number", () => {
  assert.match(
    plain.read('android/app/build.gradle'),
    /applicationId 'org\.example\.clubs'[^]*versionCode 42/,
  );
  assert.match(
    plain.read('ios/Hatstand.xcodeproj/project.pbxproj'),
    /BUNDLE_IDENTIFIER = "?org\.example\.clubs/,
  );
  assert.match(plain.read('ios/Hatstand/Info.plist'), /CFBundleVersion<\/key>\s*<string>42</);
});

test("both projects open the server's links", () => {
  for (const root of ['c', 'join', 'invite', 'account']) {
    assert.ok(
      plain.read(MANIFEST).includes(`android:host="clubs.example.org" android:pathPrefix="/${root}/"`),
    );
  }
  assert.match(plain.read('ios/Hatstand/Hatstand.entitlements'), /applinks:clubs\.example\.org/);
});

test('neither project asks for a permission that the app does not use', () => {
  const asked = plain
    .read(MANIFEST)
    .match(/<uses-permission [^>]*>/g)
    .filter((line) => !line.includes('tools:node="remove"'))
    .map((line) => /permission\.(\w+)/.exec(line)[1]);
  assert.deepEqual(asked.sort(), ['INTERNET', 'VIBRATE']);
  assert.doesNotMatch(plain.read('ios/Hatstand/Info.plist'), /UsageDescription/);
});

test('making the projects changes no file that is committed', async () => {
  assert.equal(plain.read('package.json'), readFileSync(join(APP, 'package.json'), 'utf8'));
  const made = [MANIFEST, 'ios/Podfile', ...Object.keys(FIREBASE_FILES)];
  assert.deepEqual((await run('git', ['check-ignore', ...made], { cwd: APP })).trim().split('\n'), made);
});

test('without Firebase files, neither project has Firebase in it', async () => {
  assert.doesNotMatch(plain.read('android/app/build.gradle'), /google-services|crashlytics/);
  assert.doesNotMatch(plain.read('ios/Hatstand/AppDelegate.swift'), /Firebase/);
  assert.deepEqual(await plain.linkedFirebase('android'), []);
  assert.deepEqual(await plain.linkedFirebase('ios'), []);
});

test('with Firebase files, both projects start Crashlytics', async () => {
  const { read, linkedFirebase } = await prebuild(FIREBASE_FILES);
  assert.equal(read('android/app/google-services.json'), FIREBASE_FILES['google-services.json']);
  assert.match(read('android/app/build.gradle'), /com\.google\.firebase\.crashlytics/);
  assert.match(read('ios/Hatstand/AppDelegate.swift'), /FirebaseApp\.configure\(\)/);
  assert.match(read('ios/Podfile'), /\$RNFirebaseDisableSPM = true/);
  for (const platform of ['android', 'ios']) {
    assert.deepEqual(await linkedFirebase(platform), [
      '@react-native-firebase/app',
      '@react-native-firebase/crashlytics',
    ]);
  }
});
