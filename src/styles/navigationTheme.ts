import { DarkTheme } from 'expo-router/react-navigation';

import { colors } from './colors';

export const navigationTheme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, card: colors.background },
};
