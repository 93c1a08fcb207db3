import { StyleSheet } from 'react-native';

import { colors } from '@/styles/colors';
import { layoutSizes } from '@/styles/layoutSizes';

export const styles = StyleSheet.create({
  collapsedDay: {
    paddingHorizontal: layoutSizes.gap.lg,
    borderRadius: layoutSizes.radius.row,
    backgroundColor: colors.surface,
  },
});
