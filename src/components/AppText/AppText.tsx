import { Platform, Text, type TextProps } from 'react-native';

import { useLayoutDirection } from '@/localization/useLanguage';
import { colors, type ColorName } from '@/styles/colors';
import { fontFamilies, textStyles, type TextVariant } from '@/styles/textStyles';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: keyof typeof fontFamilies;
  align?: 'start' | 'center' | 'end';
}

// React Native mirrors `left` and `right` in a right-to-left layout. On iOS it leaves an unset
// alignment to the system.
const textAlignments = {
  start: Platform.OS === 'ios' ? 'left' : undefined,
  center: 'center',
  end: 'right',
} as const;

// Text that is already large grows less with the phone's font size, as in the system's own apps.
const maxFontScales: Partial<Record<TextVariant, number>> = { hero: 1.1, reading: 1.2, title: 1.3 };
const DEFAULT_MAX_FONT_SCALE = 2;

export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  align = 'start',
  style,
  ...textProps
}: AppTextProps) {
  const writingDirection = useLayoutDirection();
  return (
    <Text
      maxFontSizeMultiplier={maxFontScales[variant] ?? DEFAULT_MAX_FONT_SCALE}
      style={[
        textStyles[variant],
        {
          color: colors[color],
          textAlign: textAlignments[align],
          writingDirection,
        },
        weight && { fontFamily: fontFamilies[weight] },
        style,
      ]}
      {...textProps}
    />
  );
}
