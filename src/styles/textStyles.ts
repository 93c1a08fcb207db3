import type { TextStyle } from 'react-native';

/** Each weight is its own family, so styles set `fontFamily` and never `fontWeight`. */
export const fontFamilies = {
  regular: 'DMSans_400Regular',
  medium: 'DMSans_500Medium',
  bold: 'DMSans_700Bold',
} as const;

const { regular, medium } = fontFamilies;

export const textStyles = {
  hero: { fontFamily: medium, fontSize: 64, lineHeight: 72, letterSpacing: -2 },
  reading: { fontFamily: medium, fontSize: 50, lineHeight: 58, letterSpacing: -1.5 },
  title: { fontFamily: medium, fontSize: 30, lineHeight: 38, letterSpacing: -0.3 },
  section: { fontFamily: medium, fontSize: 20, lineHeight: 26 },
  bodyLarge: { fontFamily: medium, fontSize: 17, lineHeight: 23 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: regular, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;
