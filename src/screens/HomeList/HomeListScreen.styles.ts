import { StyleSheet } from 'react-native';

import { layoutSizes } from '@/styles/layoutSizes';

const { gap, gutter } = layoutSizes;

export const styles = StyleSheet.create({
  homeBar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: gap.sm,
    paddingHorizontal: gutter,
    paddingBottom: gap.xs,
  },
  list: { paddingHorizontal: gutter, paddingBottom: gap.xl },
  listItem: { paddingTop: gap.md },
  notices: { gap: gap.md },
  skeleton: { gap: gap.md },
  skeletonPills: { flexDirection: 'row', gap: gap.sm },
});
