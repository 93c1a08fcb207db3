import { StyleSheet } from 'react-native';

import { colors } from '@/styles/colors';
import { layoutSizes } from '@/styles/layoutSizes';

export const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: layoutSizes.touchTarget,
    height: layoutSizes.touchTarget,
    borderRadius: layoutSizes.radius.round,
  },
  surface: { backgroundColor: colors.surface },
  accent: { backgroundColor: colors.accent },
  selected: { backgroundColor: colors.selectedFill },
  plain: { backgroundColor: 'transparent' },
  badge: {
    position: 'absolute',
    top: -2,
    end: -2,
    alignItems: 'center',
    minWidth: 18,
    paddingHorizontal: layoutSizes.gap.xs,
    paddingVertical: 1,
    borderRadius: layoutSizes.radius.round,
    backgroundColor: colors.warning,
  },
});
