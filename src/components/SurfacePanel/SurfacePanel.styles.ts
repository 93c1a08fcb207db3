import { StyleSheet } from 'react-native';

import { colors } from '@/styles/colors';
import { layoutSizes } from '@/styles/layoutSizes';

export const styles = StyleSheet.create({
  panel: {
    paddingHorizontal: layoutSizes.gap.lg,
    borderRadius: layoutSizes.radius.row,
    backgroundColor: colors.surface,
  },
  padded: {
    paddingHorizontal: 18,
    paddingVertical: layoutSizes.gap.lg,
    borderRadius: layoutSizes.radius.card,
  },
  divider: { height: 1, backgroundColor: colors.divider },
});
