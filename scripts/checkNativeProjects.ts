/** Generates each variant's native projects in a temporary copy, and checks their entries. */
import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { before, describe, it } from 'node:test';

import { languages } from '@/localization/languages';

import { getIosLocale, getUsageDescriptions } from '../appConfig/createAppConfig';
import { createTemporaryDirectory, runExpo } from './runExpo';

const CONFIG_SOURCES = ['package.json', 'app.config.ts', 'appConfig', 'assets', 'src'];
const MAP_KEYS = { GOOGLE_MAPS_IOS_KEY: 'ios-key', GOOGLE_MAPS_ANDROID_KEY: 'android-key' };
const BUILD_NUMBER = '42';

const EXPECTED_VARIANTS = [
  { variant: 'production', name: 'Tepore', id: 'app.tepore', scheme: 'tepore' },
  { variant: 'development', name: 'Tepore Dev', id: 'app.tepore.dev', scheme: 'tepore-dev' },
];

const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_BACKGROUND_LOCATION',
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  'android.permission.VIBRATE',
];

function assertFileContains(path: string, expectedText: string): void {
  assert.ok(readFileSync(path, 'utf8').includes(expectedText), `${path} lacks ${expectedText}`);
}

/** Returns each required-reason API of a privacy manifest as `<category> <reason>`. */
function listApiReasons(manifestPath: string): string[] {
  const entries: { NSPrivacyAccessedAPIType: string; NSPrivacyAccessedAPITypeReasons: string[] }[] =
    plist.parse(readFileSync(manifestPath, 'utf8')).NSPrivacyAccessedAPITypes ?? [];
  return entries.flatMap((entry) =>
    entry.NSPrivacyAccessedAPITypeReasons.map(
      (reason) => `${entry.NSPrivacyAccessedAPIType} ${reason}`,
    ),
  );
}

function findLibraryPrivacyManifests(): string[] {
  const findArguments = ['node_modules/', '-name', 'PrivacyInfo.xcprivacy'];
  return execFileSync('find', findArguments, { encoding: 'utf8' }).trim().split('\n');
}

for (const { variant, name, id, scheme } of EXPECTED_VARIANTS) {
  describe(`the ${variant} variant`, () => {
    const root = createTemporaryDirectory();
    const iosApp = join(root, 'ios', name.replace(' ', ''));
    const androidMain = join(root, 'android/app/src/main');
    const manifestPath = join(androidMain, 'AndroidManifest.xml');
    const readInfoPlist = () => plist.parse(readFileSync(join(iosApp, 'Info.plist'), 'utf8'));

    before(() => {
      for (const path of CONFIG_SOURCES) cpSync(path, join(root, path), { recursive: true });
      symlinkSync(resolve('node_modules'), join(root, 'node_modules'));
      runExpo(
        ['prebuild', '--no-install'],
        { APP_VARIANT: variant, BUILD_NUMBER, ...MAP_KEYS },
        root,
      );
    });

    it('has its own name, id and scheme on iOS', () => {
      assert.equal(readInfoPlist().CFBundleDisplayName, name);
      assertFileContains(`${iosApp}.xcodeproj/project.pbxproj`, `BUNDLE_IDENTIFIER = "${id}";`);
      assertFileContains(join(iosApp, 'Info.plist'), `<string>${scheme}</string>`);
    });

    it('has its own name, id and scheme on Android', () => {
      assertFileContains(join(androidMain, 'res/values/strings.xml'), `"app_name">${name}<`);
      assertFileContains(join(root, 'android/app/build.gradle'), `applicationId '${id}'`);
      assertFileContains(manifestPath, `android:scheme="${scheme}"`);
    });

    it('has its icons and splash image', () => {
      const expectedPaths = [
        join(iosApp, 'Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png'),
        join(iosApp, 'Images.xcassets/SplashScreenLogo.imageset/image@3x.png'),
        join(androidMain, 'res/mipmap-xxxhdpi/ic_launcher_foreground.webp'),
        join(androidMain, 'res/mipmap-xxxhdpi/ic_launcher_monochrome.webp'),
        join(androidMain, 'res/drawable-xxxhdpi/notification_icon.png'),
        join(androidMain, 'res/drawable-xxxhdpi/splashscreen_logo.png'),
      ];
      for (const path of expectedPaths) assert.ok(existsSync(path), `${path} does not exist`);
    });

    it('takes the Google Maps keys from the environment', () => {
      assert.equal(readInfoPlist().GMSApiKey, MAP_KEYS.GOOGLE_MAPS_IOS_KEY);
      assertFileContains(manifestPath, `android:value="${MAP_KEYS.GOOGLE_MAPS_ANDROID_KEY}"`);
    });

    it('takes its build number from the environment', () => {
      assert.equal(readInfoPlist().CFBundleVersion, BUILD_NUMBER);
      assertFileContains(join(root, 'android/app/build.gradle'), `versionCode ${BUILD_NUMBER}`);
    });

    it('adopts the iOS scene life cycle', () => {
      const { UISceneConfigurations } = readInfoPlist().UIApplicationSceneManifest;
      assert.equal(
        UISceneConfigurations.UIWindowSceneSessionRoleApplication[0].UISceneDelegateClassName,
        '$(PRODUCT_MODULE_NAME).SceneDelegate',
      );
      assertFileContains(
        join(iosApp, 'AppDelegate.swift'),
        'class SceneDelegate: ExpoAppSceneDelegate',
      );
    });

    it('starts JavaScript at launch, in the window that the scene takes over', () => {
      assert.match(
        readFileSync(join(iosApp, 'AppDelegate.swift'), 'utf8'),
        /didFinishLaunchingWithOptions.*window = UIWindow\(.*startReactNative\(.*return super\.application\(application, didFinish/s,
      );
    });

    it('replaces the debug key in an Android release', () => {
      const source = readFileSync(join(root, 'android/app/build.gradle'), 'utf8');
      assert.match(
        source.slice(source.lastIndexOf('signingConfigs.debug')),
        /release\.signingConfig = null.*release\.signingConfig = android\.signingConfigs\.create\('upload'\)/s,
      );
    });

    it("declares every library's required-reason APIs in the privacy manifest", () => {
      assert.deepEqual(
        new Set(listApiReasons(join(iosApp, 'PrivacyInfo.xcprivacy'))),
        new Set(findLibraryPrivacyManifests().flatMap(listApiReasons)),
      );
      assertFileContains(
        `${iosApp}.xcodeproj/project.pbxproj`,
        'PrivacyInfo.xcprivacy in Resources',
      );
    });

    it('has the motion description that App Store Connect requires', () => {
      assert.match(readInfoPlist().NSMotionUsageDescription, /^Tepore/);
    });

    it('has only its own iOS usage descriptions', () => {
      // A build phase of expo-dev-client removes its local network entry from release builds.
      const { NSLocalNetworkUsageDescription, ...infoPlist } = readInfoPlist();
      const entries = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
      assert.deepEqual(Object.fromEntries(entries), getUsageDescriptions('en'));
    });

    it('has the iOS permission texts in every language', () => {
      for (const language of languages) {
        const path = join(iosApp, `Supporting/${getIosLocale(language)}.lproj/InfoPlist.strings`);
        for (const text of Object.values(getUsageDescriptions(language))) {
          assertFileContains(path, text);
        }
      }
    });

    it('has the iOS capabilities for geofences, background retries and push', () => {
      assert.deepEqual(
        new Set(readInfoPlist().UIBackgroundModes),
        new Set(['fetch', 'location', 'processing']),
      );
      assertFileContains(join(iosApp, `${name.replace(' ', '')}.entitlements`), 'aps-environment');
    });

    it('declares only the Android permissions in use', async () => {
      const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
      const permissions = manifest['uses-permission']
        ?.filter((entry) => entry.$['tools:node'] !== 'remove')
        .map((entry) => entry.$['android:name']);
      assert.deepEqual(permissions?.sort(), EXPECTED_ANDROID_PERMISSIONS);
    });

    it('allows cleartext HTTP only for development', () => {
      assert.deepEqual(
        { ...readInfoPlist().NSAppTransportSecurity },
        { NSAllowsLocalNetworking: variant === 'development' },
      );
      assert.doesNotMatch(readFileSync(manifestPath, 'utf8'), /usesCleartextTraffic/);
      assertFileContains(
        join(androidMain, '../debug/AndroidManifest.xml'),
        'usesCleartextTraffic="true"',
      );
    });

    it("has an accent colour for Android's dialogs", () => {
      assertFileContains(join(androidMain, 'res/values/styles.xml'), '<item name="colorAccent">');
    });

    it('allows right-to-left layout on Android', () => {
      assertFileContains(manifestPath, 'android:supportsRtl="true"');
    });
  });
}
