import { StyleSheet } from 'react-native';

import { layoutSizes } from '@/styles/layoutSizes';

export const styles = StyleSheet.create({
  // Lines the arrows, rather than their touch targets, up with the panel's content.
  row: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -layoutSizes.gap.md },
  title: { flex: 1 },
});
