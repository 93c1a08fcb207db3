import { Platform, type ViewStyle } from 'react-native';

/** Sets the layout direction of a subtree. Only the native layout engine accepts this style. */
export function getDirectionStyle(direction: 'ltr' | 'rtl'): ViewStyle | undefined {
  return Platform.select({ native: { direction } });
}
