import assert from 'node:assert/strict';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';

import plist from '@expo/plist';
import { AndroidConfig, IOSConfig } from 'expo/config-plugins';

import { prebuildProject } from './prebuildProject';

const APP_GROUP = 'group.app.mealjot.expowidgets';
const APP_GROUPS_KEY = 'com.apple.security.application-groups';
const EXTENSION_NAME = 'MealjotWidgetExtension';
const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';

const projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'mealjot-prebuild-'));
const resolvePath = (filePath: string) => path.join(projectDirectory, filePath);
const readFile = (filePath: string) => fs.readFileSync(resolvePath(filePath), 'utf8');
const readManifest = (filePath: string) =>
  AndroidConfig.Manifest.readAndroidManifestAsync(resolvePath(filePath));

function readPlist(filePath: string): Record<string, unknown> {
  return { ...plist.parse(readFile(filePath)) };
}

/** Merges the app's manifest with those of its npm dependencies, as Gradle does. */
async function listAndroidPermissions(): Promise<string[]> {
  const libraryPaths = Object.keys(JSON.parse(readFile('package.json')).dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((filePath) => fs.existsSync(resolvePath(filePath)));
  const manifests = await Promise.all([MANIFEST_PATH, ...libraryPaths].map(readManifest));
  const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const names = new Set(entries.map(({ $ }) => $['android:name']));
  entries
    .filter(({ $ }) => $['tools:node'] === 'remove')
    .forEach(({ $ }) => names.delete($['android:name']));
  return [...names].map((name) => name.replace('android.permission.', '')).sort();
}

before(() => prebuildProject(projectDirectory));
after(() => fs.rmSync(projectDirectory, { recursive: true }));

describe('iOS', () => {
  it('has the widget extension target', () => {
    const project = IOSConfig.XcodeUtils.getPbxproj(projectDirectory);

    const [, target] = IOSConfig.Target.findNativeTargetByName(project, EXTENSION_NAME);

    assert.equal(target.productType, '"com.apple.product-type.app-extension"');
  });

  it('embeds the extension in the app', () => {
    assert.match(
      readFile('ios/Mealjot.xcodeproj/project.pbxproj'),
      /MealjotWidgetExtension\.appex in Embed Foundation Extensions/,
    );
  });

  it('entitles the app to the app group and Sign in with Apple only', () => {
    assert.deepEqual(readPlist('ios/Mealjot/Mealjot.entitlements'), {
      'com.apple.developer.applesignin': ['Default'],
      [APP_GROUPS_KEY]: [APP_GROUP],
    });
  });

  it('entitles the extension to the app group only', () => {
    assert.deepEqual(readPlist(`ios/${EXTENSION_NAME}/${EXTENSION_NAME}.entitlements`), {
      [APP_GROUPS_KEY]: [APP_GROUP],
    });
  });

  it('writes the snapshot to the app group', () => {
    const source = readFile(
      'node_modules/@bittingz/expo-widgets/ios/ExpoWidgetsModule.swift',
    );

    assert.ok(source.includes(`"${APP_GROUP}"`));
  });

  it('reads the snapshot from the app group', () => {
    assert.ok(
      readFile(`ios/${EXTENSION_NAME}/Snapshot.swift`).includes(`"${APP_GROUP}"`),
    );
  });

  it('links no pods into the extension', () => {
    assert.doesNotMatch(readFile('ios/Podfile'), new RegExp(EXTENSION_NAME));
  });

  it('asks for the camera, microphone and photos only, each with its own text', () => {
    // A build phase of expo-dev-client removes the local network text from release builds.
    const actual = Object.entries(readPlist('ios/Mealjot/Info.plist'))
      .filter(([key]) => /(?<!LocalNetwork)UsageDescription$/.test(key))
      .map(([key, text]) => [key, /^Mealjot uses .+ meal/.test(String(text))]);

    assert.deepEqual(Object.fromEntries(actual), {
      NSCameraUsageDescription: true,
      NSMicrophoneUsageDescription: true,
      NSPhotoLibraryUsageDescription: true,
    });
  });

  it('runs in the background for the widget task only', () => {
    const actual = readPlist('ios/Mealjot/Info.plist').UIBackgroundModes;

    assert.deepEqual(actual, ['fetch', 'processing']);
  });
});

describe('Android', () => {
  it('declares the widget receiver', async () => {
    const manifest = await readManifest(MANIFEST_PATH);

    const { receiver } = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);

    assert.deepEqual(
      receiver?.map(({ $ }) => $['android:name']),
      ['.TodayWidget'],
    );
  });

  it('has the receiver class in the application package', () => {
    const source = readFile('android/app/src/main/java/app/mealjot/TodayWidget.kt');

    assert.match(source, /^package app\.mealjot$/m);
  });

  it('updates the widget every hour', () => {
    const providerInfo = readFile('android/app/src/main/res/xml/today_widget_info.xml');

    assert.match(providerInfo, /updatePeriodMillis="3600000"/);
  });

  it('does not duplicate the module class of the widget library', () => {
    const source = readFile('android/app/src/main/java/app/mealjot/Module.kt');

    assert.doesNotMatch(source, /class ExpoWidgetsModule/);
  });

  it('requests only the permissions that a feature needs', async () => {
    assert.deepEqual(await listAndroidPermissions(), [
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'CAMERA',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'RECORD_AUDIO',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('limits the storage permission to Android 9 and older', () => {
    assert.match(
      readFile(MANIFEST_PATH),
      /WRITE_EXTERNAL_STORAGE" android:maxSdkVersion="28"/,
    );
  });

  it('raises the size limit of AsyncStorage', () => {
    assert.match(
      readFile('android/gradle.properties'),
      /^AsyncStorage_db_size_in_MB=100$/m,
    );
  });
});
