import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

// The variants have separate identifiers, so a development build never touches the data of an installed release.
const VARIANTS = new Map([
  ['development', { name: 'Daymark Dev', applicationId: 'com.daymark.app.dev' }],
  ['production', { name: 'Daymark', applicationId: 'com.daymark.app' }],
]);

const LIGHT_BACKGROUND = '#F3F6FC';
const DARK_BACKGROUND = '#060A16';

const variantName = process.env.APP_VARIANT ?? 'production';
const variant = VARIANTS.get(variantName);
if (!variant) {
  throw new Error(`Invalid APP_VARIANT: value=${variantName}, expected one of ${[...VARIANTS.keys()].join(', ')}`);
}

const config: ExpoConfig = {
  name: variant.name,
  slug: 'daymark',
  scheme: 'daymark',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: variant.applicationId,
    appleTeamId: process.env.APPLE_TEAM_ID,
    deploymentTarget: '17.0',
    config: { usesNonExemptEncryption: false },
    // AppGroup.swift derives the same name from the bundle identifier.
    entitlements: { 'com.apple.security.application-groups': [`group.${variant.applicationId}`] },
  },
  android: {
    package: variant.applicationId,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: DARK_BACKGROUND,
    },
    // The Expo template and libraries declare these. The system file picker and share sheet need none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { backgroundColor: DARK_BACKGROUND },
      },
    ],
    ['expo-navigation-bar', { enforceContrast: false }],
    ['expo-local-authentication', { faceIDPermission: 'Daymark uses Face ID to keep your history private.' }],
    ['expo-dev-client', { addGeneratedScheme: variantName === 'development' }],
    './plugins/with-async-storage-size',
    './plugins/with-ios-source-map',
    './plugins/with-offline-android-release',
    './plugins/with-voice-shortcuts',
    '@bacons/apple-targets',
  ],
};

export default config;
