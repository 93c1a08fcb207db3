import type { ExpoConfig } from 'expo/config';

import { version } from '../package.json';
import { languages, type Language } from '../src/localization/languages';
import { colors } from '../src/styles/colors';
import { readBuildNumber, readFirebaseProjectId } from './buildSettings';
import { permissionTexts } from './permissionTexts';
import { privacyManifest } from './privacyManifest';
import { withAndroidAccentColor } from './withAndroidAccentColor';
import { withAndroidReleaseSigning } from './withAndroidReleaseSigning';
import { withIosSceneLifeCycle } from './withIosSceneLifeCycle';

// The two variants can be installed side by side.
const variants = {
  production: { name: 'Tepore', id: 'app.tepore', scheme: 'tepore' },
  development: { name: 'Tepore Dev', id: 'app.tepore.dev', scheme: 'tepore-dev' },
};

export type AppVariant = keyof typeof variants;

// Expo's template and the libraries' manifests add these for features that the app does not use.
const unusedAndroidPermissions = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

export function getIosLocale(language: Language): string {
  return language === 'zh' ? 'zh-Hans' : language;
}

export function getUsageDescriptions(language: Language): Record<string, string> {
  const texts = permissionTexts[language];
  return {
    NSCameraUsageDescription: texts.camera,
    NSLocationAlwaysAndWhenInUseUsageDescription: texts.locationAlways,
    NSLocationWhenInUseUsageDescription: texts.locationWhenInUse,
    // Never shown. expo-location links Core Motion, so an upload without it fails with ITMS-90683.
    NSMotionUsageDescription: texts.motion,
  };
}

function listPlugins(variant: AppVariant, assetDirectory: string): ExpoConfig['plugins'] {
  return [
    'expo-background-task',
    'expo-font',
    ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
    ['expo-dev-client', { addGeneratedScheme: variant === 'development' }],
    ['expo-localization', { supportedLocales: { ios: languages.map(getIosLocale) } }],
    [
      'expo-location',
      {
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: false,
        locationAlwaysPermission: false,
      },
    ],
    [
      'expo-notifications',
      { icon: `${assetDirectory}/notification-icon.png`, color: colors.accent },
    ],
    ['expo-router', { sitemap: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: `${assetDirectory}/splash.png`,
        imageWidth: 192,
        backgroundColor: colors.background,
      },
    ],
    [
      'react-native-maps',
      {
        iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_KEY,
        androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_KEY,
      },
    ],
  ];
}

/** `assetDirectory` is the path of assets/ from the Expo project root that uses the config. */
export function createAppConfig(variant: AppVariant, assetDirectory: string): ExpoConfig {
  const { name, id, scheme } = variants[variant];
  const buildNumber = readBuildNumber();
  const config: ExpoConfig = {
    name,
    scheme,
    version,
    slug: 'tepore',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'dark',
    backgroundColor: colors.background,
    primaryColor: colors.accent,
    icon: `${assetDirectory}/icon-${variant}.png`,
    locales: Object.fromEntries(
      languages.map((language) => [
        getIosLocale(language),
        { ios: getUsageDescriptions(language) },
      ]),
    ),
    ios: {
      bundleIdentifier: id,
      buildNumber: String(buildNumber),
      privacyManifests: privacyManifest,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        ...getUsageDescriptions('en'),
        // Metro and the dev server speak cleartext HTTP on the local network.
        NSAppTransportSecurity: { NSAllowsLocalNetworking: variant === 'development' },
      },
    },
    android: {
      package: id,
      versionCode: buildNumber,
      adaptiveIcon: {
        backgroundImage: `${assetDirectory}/adaptive-background-${variant}.png`,
        foregroundImage: `${assetDirectory}/adaptive-foreground.png`,
        monochromeImage: `${assetDirectory}/adaptive-foreground.png`,
      },
      blockedPermissions: unusedAndroidPermissions,
      googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    },
    plugins: listPlugins(variant, assetDirectory),
    extra: {
      buildNumber,
      pushAppIds: { ios: id, android: readFirebaseProjectId() },
      hasGoogleMapsKey: {
        ios: Boolean(process.env.GOOGLE_MAPS_IOS_KEY),
        android: Boolean(process.env.GOOGLE_MAPS_ANDROID_KEY),
      },
    },
  };
  return withIosSceneLifeCycle(
    withAndroidReleaseSigning(withAndroidAccentColor(config, colors.accentOnDark)),
  );
}
