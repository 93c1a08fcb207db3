import { StyleSheet } from 'react-native';

import { colors } from '@/styles/colors';
import { layoutSizes } from '@/styles/layoutSizes';

export const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: layoutSizes.gap.sm,
    minHeight: layoutSizes.controlHeight,
    maxWidth: '100%',
    paddingHorizontal: layoutSizes.gap.xl,
    paddingVertical: layoutSizes.gap.sm,
    borderRadius: layoutSizes.radius.round,
  },
  compact: { minHeight: layoutSizes.touchTarget, paddingHorizontal: layoutSizes.gap.lg },
  primary: { backgroundColor: colors.accent },
  light: { backgroundColor: colors.selectedFill },
  outline: { borderWidth: 1, borderColor: colors.outline },
  danger: { backgroundColor: colors.danger },
  textOnly: { minHeight: layoutSizes.touchTarget },
  label: { flexShrink: 1 },
});
