import { StyleSheet } from 'react-native';

import { colors } from '@/styles/colors';
import { layoutSizes } from '@/styles/layoutSizes';

export const styles = StyleSheet.create({
  bar: { backgroundColor: colors.tabBar },
  tabs: { flexDirection: 'row' },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: layoutSizes.gap.xs,
    paddingTop: layoutSizes.gap.md,
    paddingBottom: layoutSizes.gap.sm,
  },
});
