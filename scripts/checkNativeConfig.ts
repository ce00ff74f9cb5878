import assert from 'node:assert/strict';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import { createTemporaryDirectory, PROJECT_DIRECTORY, runExpo } from './expoCli';

const MAIN_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const RELEASE_MANIFEST = 'android/app/src/release/AndroidManifest.xml';
const INFO_PLIST = 'ios/Tallymoon/Info.plist';

// Prebuild writes into its working directory, so it runs on a copy of its inputs.
const copyDirectory = createTemporaryDirectory();
for (const path of ['app.json', 'package.json', 'assets', 'plugins']) {
  cpSync(join(PROJECT_DIRECTORY, path), join(copyDirectory, path), { recursive: true });
}
symlinkSync(join(PROJECT_DIRECTORY, 'node_modules'), join(copyDirectory, 'node_modules'), 'junction');
runExpo(['prebuild', '--no-install', '--template', './node_modules/expo/template.tgz'], copyDirectory);

function readOutput(path: string): string {
  return readFileSync(join(copyDirectory, path), 'utf8');
}

/** Returns the sorted names, without their package, of the permissions that a manifest requests or removes. */
function listPermissions(manifestPath: string, effect: 'requested' | 'removed'): string[] {
  return [...readOutput(manifestPath).matchAll(/<uses-permission android:name="[\w.]+\.(\w+)"[^>]*>/g)]
    .filter(([element]) => element.includes('tools:node="remove"') === (effect === 'removed'))
    .map(([, name]) => String(name))
    .sort();
}

function assertOnlyDatabaseIncluded(resourceName: string, elementName: string): void {
  assert.match(
    readOutput(`android/app/src/main/res/xml/${resourceName}.xml`),
    new RegExp(`<${elementName}><include domain="database" path="\\." /></${elementName}>`),
  );
}

test('Android: the release removes INTERNET', () => {
  assert.deepEqual(listPermissions(RELEASE_MANIFEST, 'removed'), ['INTERNET']);
});

test('Android: the main manifest requests only biometrics, vibration and INTERNET for Metro', () => {
  const expectedNames = ['INTERNET', 'USE_BIOMETRIC', 'USE_FINGERPRINT', 'VIBRATE'];
  assert.deepEqual(listPermissions(MAIN_MANIFEST, 'requested'), expectedNames);
});

// expo-screen-capture registers a callback at launch that requires DETECT_SCREEN_CAPTURE on Android 14.
test('Android: storage, overlay and push permissions are removed, and DETECT_SCREEN_CAPTURE is not', () => {
  assert.deepEqual(listPermissions(MAIN_MANIFEST, 'removed'), [
    'READ_EXTERNAL_STORAGE',
    'READ_MEDIA_IMAGES',
    'RECEIVE',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('Android: backup is enabled with the rules of this project', () => {
  const manifest = readOutput(MAIN_MANIFEST);
  assert.match(manifest, /android:allowBackup="true"/);
  assert.match(manifest, /android:fullBackupContent="@xml\/backup_rules"/);
  assert.match(manifest, /android:dataExtractionRules="@xml\/data_extraction_rules"/);
});

test('Android: every kind of backup includes only the database domain', () => {
  assertOnlyDatabaseIncluded('backup_rules', 'full-backup-content');
  assertOnlyDatabaseIncluded('data_extraction_rules', 'cloud-backup');
  assertOnlyDatabaseIncluded('data_extraction_rules', 'device-transfer');
});

test('iOS: cloud backup includes AsyncStorage', () => {
  assert.match(readOutput(INFO_PLIST), /<key>RCTAsyncStorageExcludeFromBackup<\/key>\s*<false\/>/);
});

test('iOS: there is no push entitlement', () => {
  assert.doesNotMatch(readOutput('ios/Tallymoon/Tallymoon.entitlements'), /aps-environment/);
});

test('iOS: the Face ID prompt states its purpose', () => {
  assert.match(
    readOutput(INFO_PLIST),
    /<key>NSFaceIDUsageDescription<\/key>\s*<string>Tallymoon uses Face ID/,
  );
});

test('both platforms register the URL scheme, without which a release build throws at launch', () => {
  assert.match(readOutput(MAIN_MANIFEST), /android:scheme="tallymoon"/);
  assert.match(readOutput(INFO_PLIST), /<key>CFBundleURLSchemes<\/key>\s*<array>\s*<string>tallymoon</);
});

test('both platforms keep a left-to-right layout, in which the recovery code reads in order', () => {
  assert.match(readOutput('android/app/src/main/res/values/strings.xml'), /_supportsRTL"[^>]*>false</);
  assert.match(readOutput(INFO_PLIST), /_supportsRTL<\/key>\s*<false\/>/);
});
