import { StyleSheet } from 'react-native';

import { colors } from '@/styles/colors';
import { layoutSizes } from '@/styles/layoutSizes';

const CAPSULE_WIDTH = 76;
const GLOW_MARGIN = 24;

export const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: layoutSizes.gap.md,
  },
  // The strip scrolls from one screen edge to the other, and must not clip the capsules' glow.
  strip: {
    flexGrow: 0,
    marginHorizontal: -layoutSizes.gutter,
    marginBottom: layoutSizes.gap.xs - GLOW_MARGIN,
  },
  stripContent: {
    flexGrow: 1,
    gap: layoutSizes.gap.sm,
    paddingHorizontal: layoutSizes.gutter,
    paddingBottom: GLOW_MARGIN,
  },
  capsule: {
    flexGrow: 1,
    minWidth: CAPSULE_WIDTH,
    alignItems: 'center',
    gap: layoutSizes.gap.md,
    paddingVertical: layoutSizes.gap.lg,
    paddingHorizontal: layoutSizes.gap.sm,
    borderRadius: layoutSizes.radius.card,
  },
  currentCapsule: { backgroundColor: colors.selectedFill },
});
