import { AndroidConfig, withAndroidStyles, type ConfigPlugin } from 'expo/config-plugins';

const { assignStylesValue, getAppThemeGroup } = AndroidConfig.Styles;

/** Colours the system's date and time dialogs, which are otherwise AppCompat's teal. */
export const withAndroidAccentColor: ConfigPlugin<string> = (config, color) =>
  withAndroidStyles(config, (stylesConfig) => ({
    ...stylesConfig,
    modResults: assignStylesValue(stylesConfig.modResults, {
      add: true,
      parent: getAppThemeGroup(),
      name: 'colorAccent',
      value: color,
    }),
  }));
