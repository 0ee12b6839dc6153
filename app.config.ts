import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

// The sources in widgets/ repeat this ID as their app group and Kotlin package.
const APPLICATION_ID = 'app.mealjot';

const appleTeamId = process.env.APPLE_TEAM_ID;

const cameraPermission = 'Mealjot uses the camera to photograph a meal you want to log.';
const microphonePermission =
  'Mealjot uses the microphone to record you describing a meal you want to log.';
const photosPermission = 'Mealjot uses the photo you choose to log a meal.';

/** Declared by the Expo template or a library for a feature that the app does not use. */
const blockedPermissions = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  // Biometric unlock in expo-secure-store.
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  // Push messages, install attribution and launcher badges in expo-notifications.
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const widgetOptions = {
  ios: {
    src: './widgets/ios',
    // The plugin writes this value into the Xcode project unquoted.
    devTeamId: `"${appleTeamId ?? ''}"`,
    deploymentTarget: '16.4',
    xcode: {
      // The plugin's defaults are not valid for an extension in an App Store archive.
      configOverrides: {
        ALWAYS_EMBED_SWIFT_STANDARD_LIBRARIES: 'NO',
        INFOPLIST_KEY_CFBundleDisplayName: 'Mealjot',
        SKIP_INSTALL: 'YES',
        SWIFT_VERSION: '5.0',
        TARGETED_DEVICE_FAMILY: '1',
      },
    },
  },
  android: {
    src: './widgets/android',
    widgets: [{ name: 'TodayWidget', resourceName: '@xml/today_widget_info' }],
  },
};

const config: ExpoConfig = {
  name: 'Mealjot',
  slug: 'mealjot',
  scheme: 'mealjot',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    appleTeamId,
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    // The server holds the copy; a backup would put the journal in the user's cloud drive.
    allowBackup: false,
    blockedPermissions,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#4BE277',
    },
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 112,
        backgroundColor: '#F5F9F4',
        dark: { backgroundColor: '#0E1322' },
      },
    ],
    'expo-apple-authentication',
    ['expo-audio', { microphonePermission, enableBackgroundPlayback: false }],
    'expo-background-task',
    [
      'expo-camera',
      { cameraPermission, microphonePermission, barcodeScannerEnabled: false },
    ],
    ['expo-image-picker', { cameraPermission, microphonePermission, photosPermission }],
    // The text is English, so the layout must not mirror on an Arabic or Hebrew phone.
    ['expo-localization', { supportsRTL: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#137536' }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['@bittingz/expo-widgets', widgetOptions],
    './plugins/withWidgetPodfileFix',
    './plugins/withoutPushEntitlement',
    './plugins/withAsyncStorageSize',
    './plugins/withLegacyCameraStorage',
    ['./plugins/withAndroidAccentColor', { light: '#137536', dark: '#4BE277' }],
    './plugins/withReleaseSettingsCheck',
  ],
};

export default config;
