import { StyleSheet } from 'react-native';

import { colors } from '@/styles/colors';
import { layoutSizes } from '@/styles/layoutSizes';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: layoutSizes.gap.xs },
  day: {
    flex: 1,
    aspectRatio: 1,
    maxHeight: layoutSizes.controlHeight,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: layoutSizes.radius.round,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  selectedDay: { backgroundColor: colors.selectedFill, borderColor: colors.selectedFill },
});
