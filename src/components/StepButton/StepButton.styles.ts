import { StyleSheet } from 'react-native';

import { colors } from '@/styles/colors';
import { layoutSizes } from '@/styles/layoutSizes';

export const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 56,
    height: 56,
    borderRadius: layoutSizes.radius.round,
    backgroundColor: colors.lightOverlay,
  },
  light: { backgroundColor: colors.selectedFill },
  compact: { width: layoutSizes.touchTarget, height: layoutSizes.touchTarget },
});
