import Constants from 'expo-constants';

interface BuildConfig {
  buildNumber: number;
  hasGoogleMapsKey: Record<string, boolean | undefined>;
  /** By platform: the bundle id, or the id of the Firebase project. */
  pushAppIds: Record<string, string | undefined>;
}

/** Returns the `extra` of appConfig/createAppConfig.ts, which the build embeds in the app. */
export function getBuildConfig(): BuildConfig {
  return Constants.expoConfig?.extra as BuildConfig;
}

export function getAppVersion(): string {
  return `${Constants.expoConfig?.version} (${getBuildConfig().buildNumber})`;
}
