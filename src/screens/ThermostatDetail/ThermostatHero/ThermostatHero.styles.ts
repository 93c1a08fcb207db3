import { StyleSheet } from 'react-native';

import { layoutSizes } from '@/styles/layoutSizes';

export const styles = StyleSheet.create({
  panel: { gap: layoutSizes.gap.xs, paddingVertical: 14 },
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: layoutSizes.gap.xs,
  },
  battery: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: layoutSizes.gap.xs,
    marginStart: 'auto',
    marginEnd: layoutSizes.gap.sm,
  },
  readoutWithoutDial: { paddingTop: layoutSizes.gap.xs, paddingBottom: layoutSizes.gap.md },
  readout: { alignItems: 'center' },
});
