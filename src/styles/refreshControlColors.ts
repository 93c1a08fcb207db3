import type { RefreshControlProps } from 'react-native';

import { colors } from './colors';

/** iOS reads `tintColor`, and Android the other two. */
export const refreshControlColors = {
  tintColor: colors.textMuted,
  colors: [colors.text],
  progressBackgroundColor: colors.border,
} satisfies Partial<RefreshControlProps>;
