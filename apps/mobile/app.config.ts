// The source of ios/ and android/. After a change, run `npm run native:generate` and commit both.
import 'tsx/cjs';

import { colors, gradients, tints } from '@duvak/theme';
import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { permissionTexts } from './plugins/permission-texts';
import { privacyManifest } from './plugins/privacy-manifest';
import { SHORTCUT_IDS } from './src/services/device-services';

const APPLICATION_ID = 'com.duvak.app';

/** Both stores require a higher number for each upload. */
const BUILD_NUMBER = 1;

/** The resources that src/services/native/shortcuts-service.ts names. */
const androidShortcutIcons = Object.fromEntries(
  SHORTCUT_IDS.map((id) => [
    `shortcut_${id}`,
    { foregroundImage: `./assets/shortcut-${id}.png`, backgroundColor: tints.info.background },
  ]),
);

const config: ExpoConfig = {
  name: 'Duvak',
  slug: 'duvak',
  version,
  orientation: 'portrait',
  icon: './assets/icon.png',
  primaryColor: colors.primary,
  locales: { en: { ios: permissionTexts.en }, tr: { ios: permissionTexts.tr } },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    userInterfaceStyle: 'light',
    config: { usesNonExemptEncryption: false },
    infoPlist: permissionTexts.en,
    privacyManifests: privacyManifest,
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    adaptiveIcon: {
      backgroundImage: './assets/icon-background.png',
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-monochrome.png',
    },
    // The system photo picker needs no permission. WRITE_EXTERNAL_STORAGE stays, because Android 9
    // and earlier need it to save a photo.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.READ_MEDIA_VIDEO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    // Without the scene lifecycle, an app built with Xcode 27 crashes at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 180, backgroundColor: gradients.veil[0].color },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: colors.primary, defaultChannel: 'default' },
    ],
    ['expo-quick-actions', { androidIcons: androidShortcutIcons }],
    ['react-native-localize', { locales: ['en', 'tr'] }],
    './plugins/with-android-light-theme.ts',
    './plugins/with-android-release-signing.ts',
    './plugins/with-android-storage-limit.ts',
    './plugins/with-optional-google-services.ts',
  ],
};

export default config;
