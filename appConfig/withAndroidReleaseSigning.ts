import { withAppBuildGradle, type ConfigPlugin } from 'expo/config-plugins';

const RELEASE_SIGNING_SOURCE = `
// Replaces the template's debug key. Without ANDROID_KEYSTORE_FILE a release is left unsigned.
android.buildTypes.release.signingConfig = null
if (System.getenv('ANDROID_KEYSTORE_FILE')) {
    android.buildTypes.release.signingConfig = android.signingConfigs.create('upload') {
        storeFile = file(System.getenv('ANDROID_KEYSTORE_FILE'))
        storePassword = System.getenv('ANDROID_KEYSTORE_PASSWORD')
        keyAlias = System.getenv('ANDROID_KEY_ALIAS')
        keyPassword = System.getenv('ANDROID_KEY_PASSWORD')
    }
}
`;

/** Gradle reads the upload key from its own environment, so no password is written to a file. */
export const withAndroidReleaseSigning: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (gradleConfig) => {
    const source = gradleConfig.modResults;
    if (!source.contents.includes(RELEASE_SIGNING_SOURCE))
      source.contents += RELEASE_SIGNING_SOURCE;
    return gradleConfig;
  });
