import { StyleSheet } from 'react-native';

import { layoutSizes } from '@/styles/layoutSizes';

export const styles = StyleSheet.create({
  row: { alignItems: 'center', gap: layoutSizes.gap.xs },
  readout: { flex: 1 },
  captionRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  spinner: { height: 19, transform: [{ scale: 0.65 }] },
  caption: { flexShrink: 1 },
});
