import { StyleSheet } from 'react-native';

import { colors } from '@/styles/colors';
import { layoutSizes } from '@/styles/layoutSizes';

export const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: layoutSizes.gap.sm },
  link: {
    flexGrow: 1,
    flexBasis: '20%',
    alignItems: 'center',
    gap: 6,
    paddingVertical: layoutSizes.gap.md,
    borderRadius: layoutSizes.radius.row,
    backgroundColor: colors.surface,
  },
  wideLink: { flexBasis: '40%' },
});
