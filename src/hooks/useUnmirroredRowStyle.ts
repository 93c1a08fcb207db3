import type { ViewStyle } from 'react-native';

import { useIsRightToLeft } from '@/localization/useLanguage';

/** Orders a row left to right in every language. Temperature controls use it to match the dial. */
export function useUnmirroredRowStyle(): ViewStyle {
  return { flexDirection: useIsRightToLeft() ? 'row-reverse' : 'row' };
}
