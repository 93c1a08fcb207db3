import { StyleSheet } from 'react-native';

import { colors } from '@/styles/colors';
import { layoutSizes } from '@/styles/layoutSizes';

export const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: layoutSizes.touchTarget,
    minWidth: layoutSizes.touchTarget,
    maxWidth: '100%',
    paddingHorizontal: layoutSizes.gap.lg,
    borderRadius: layoutSizes.radius.round,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  selected: { backgroundColor: colors.selectedFill, borderColor: colors.selectedFill },
  growing: { flexGrow: 1, paddingHorizontal: layoutSizes.gap.sm },
  label: { flexShrink: 1, minWidth: 0 },
});
