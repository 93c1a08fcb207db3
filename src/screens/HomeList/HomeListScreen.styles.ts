import { StyleSheet } from 'react-native';

import { layoutSizes } from '@/styles/layoutSizes';

const { gap, gutter } = layoutSizes;
const TILE_GAP = 10;

export const styles = StyleSheet.create({
  homeBar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: gutter,
    paddingBottom: gap.sm,
  },
  list: { paddingHorizontal: gutter - TILE_GAP / 2, paddingBottom: gap.xl },
  listHeader: { paddingHorizontal: TILE_GAP / 2, paddingTop: gap.xs, paddingBottom: 2 },
  listItem: { flexGrow: 1, paddingHorizontal: TILE_GAP / 2, paddingTop: TILE_GAP },
  notices: { gap: gap.md },
  skeleton: { gap: gap.md },
});
