// Generates the native projects in a temporary directory and checks their configuration. Needs no platform SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, it } from 'node:test';

import configPlugins from 'expo/config-plugins';

import { PROJECT_DIRECTORY } from './projectDirectory.mjs';

const { AndroidConfig, XML } = configPlugins;

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];
const LANGUAGES = ['en', 'he', 'es', 'ru', 'fr'];
// docs/releasing.md gives the reason for each one.
const EXPECTED_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'DETECT_SCREEN_CAPTURE',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
].map((name) => `android.permission.${name}`);

function generateNativeProjects() {
  const directory = mkdtempSync(join(tmpdir(), 'pinkas-prebuild-'));
  process.on('exit', () => rmSync(directory, { recursive: true }));
  for (const input of PREBUILD_INPUTS) {
    cpSync(join(PROJECT_DIRECTORY, input), join(directory, input), { recursive: true });
  }
  symlinkSync(join(PROJECT_DIRECTORY, 'node_modules'), join(directory, 'node_modules'));
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: directory,
    env: { ...process.env, CI: 'true', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'inherit',
  });
  return directory;
}

const outputDirectory = generateNativeProjects();

function readGeneratedFile(path) {
  return readFileSync(join(outputDirectory, path), 'utf8');
}

/** Returns the XML of the property list without whitespace between elements. */
function readPropertyList(path) {
  return readGeneratedFile(`ios/Pinkas/${path}`).replace(/>\s+</g, '><');
}

/** Returns the manifests that npm packages merge into the app's. Those of Maven dependencies are not available. */
function readLibraryManifests() {
  const { packages } = JSON.parse(readFileSync(join(PROJECT_DIRECTORY, 'package-lock.json'), 'utf8'));
  const manifestPaths = Object.keys(packages)
    .map((packagePath) => join(PROJECT_DIRECTORY, packagePath, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync);
  return Promise.all(manifestPaths.map((path) => XML.readXMLAsync({ path })));
}

function mergePermissions(manifests) {
  const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []).map((entry) => entry.$);
  const blockedNames = entries
    .filter((entry) => entry['tools:node'] === 'remove')
    .map((entry) => entry['android:name']);
  const names = new Set(entries.map((entry) => entry['android:name']));
  return [...names].filter((name) => !blockedNames.includes(name)).sort();
}

const appManifest = await XML.parseXMLAsync(readGeneratedFile('android/app/src/main/AndroidManifest.xml'));

describe('Android project', () => {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(appManifest).$;
  const getMetaData = (name) => AndroidConfig.Manifest.getMainApplicationMetaDataValue(appManifest, name);

  it('requests only the expected permissions after merging library manifests', async () => {
    assert.deepEqual(mergePermissions([appManifest, ...(await readLibraryManifests())]), EXPECTED_PERMISSIONS);
  });

  it('disallows backup', () => {
    assert.equal(application['android:allowBackup'], 'false');
  });

  for (const channel of ['cloud-backup', 'device-transfer']) {
    it(`excludes app data from ${channel}`, async () => {
      const resourcePath = application['android:dataExtractionRules'].replace('@', 'android/app/src/main/res/');
      const rules = await XML.parseXMLAsync(readGeneratedFile(`${resourcePath}.xml`));
      const excludedDomains = rules['data-extraction-rules'][channel][0].exclude.map((rule) => rule.$.domain);
      for (const domain of ['root', 'file', 'database', 'sharedpref', 'external']) {
        assert.ok(excludedDomains.includes(domain), `${channel} does not exclude domain ${domain}`);
      }
    });
  }

  it('disables the update service', () => {
    assert.equal(getMetaData('expo.modules.updates.ENABLED'), 'false');
  });

  it('disables Firebase Messaging auto-initialization', () => {
    assert.equal(getMetaData('firebase_messaging_auto_init_enabled'), 'false');
  });

  it('sets the AsyncStorage database size to 2048 MB', () => {
    assert.match(readGeneratedFile('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=2048$/m);
  });

  it('supports right-to-left layout', () => {
    assert.equal(application['android:supportsRtl'], 'true');
  });

  it('has a Hebrew app name', () => {
    assert.match(readGeneratedFile('android/app/src/main/res/values-b+iw/strings.xml'), /"app_name">פנקס</);
  });

  it('has a notification icon', () => {
    assert.ok(existsSync(join(outputDirectory, 'android/app/src/main/res/drawable-xxxhdpi/notification_icon.png')));
  });
});

describe('iOS project', () => {
  const infoPlist = readPropertyList('Info.plist');

  it('has no entitlement', () => {
    assert.doesNotMatch(readPropertyList('Pinkas.entitlements'), /<key>/);
  });

  it('has no background mode', () => {
    assert.doesNotMatch(infoPlist, /UIBackgroundModes/);
  });

  it('declares Face ID as its only protected resource', () => {
    assert.deepEqual(infoPlist.match(/\w+UsageDescription/g), ['NSFaceIDUsageDescription']);
  });

  it('excludes AsyncStorage from iCloud backup', () => {
    assert.match(infoPlist, /<key>RCTAsyncStorageExcludeFromBackup<\/key><true\/>/);
  });

  it('disallows cleartext requests to the internet', () => {
    assert.match(infoPlist, /<key>NSAllowsArbitraryLoads<\/key><false\/>/);
  });

  it('follows the system appearance', () => {
    assert.match(infoPlist, /<key>UIUserInterfaceStyle<\/key><string>Automatic</);
  });

  it('disables the update service', () => {
    assert.match(readPropertyList('Supporting/Expo.plist'), /<key>EXUpdatesEnabled<\/key><false\/>/);
  });

  it('declares no tracking', () => {
    assert.match(readPropertyList('PrivacyInfo.xcprivacy'), /<key>NSPrivacyTracking<\/key><false\/>/);
  });

  it('declares no collected data', () => {
    assert.match(readPropertyList('PrivacyInfo.xcprivacy'), /<key>NSPrivacyCollectedDataTypes<\/key><array\/>/);
  });

  it('has a Hebrew app name', () => {
    const strings = readGeneratedFile('ios/Pinkas/Supporting/he.lproj/InfoPlist.strings');
    assert.match(strings, /"CFBundleDisplayName" = "פנקס"/);
  });

  for (const language of LANGUAGES) {
    it(`has a Face ID permission text in ${language}`, () => {
      const strings = readGeneratedFile(`ios/Pinkas/Supporting/${language}.lproj/InfoPlist.strings`);
      assert.match(strings, /"NSFaceIDUsageDescription" = ".*Face ID.*"/);
    });
  }
});
