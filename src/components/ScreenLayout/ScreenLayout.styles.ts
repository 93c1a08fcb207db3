import { StyleSheet } from 'react-native';

import { colors } from '@/styles/colors';
import { layoutSizes } from '@/styles/layoutSizes';

export const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: layoutSizes.gap.md,
    paddingHorizontal: layoutSizes.gutter,
    paddingTop: layoutSizes.gap.xs,
    paddingBottom: layoutSizes.gap.xl,
  },
  footer: {
    gap: layoutSizes.gap.sm,
    paddingHorizontal: layoutSizes.gutter,
    paddingVertical: layoutSizes.gap.md,
  },
});
