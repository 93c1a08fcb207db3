import { StyleSheet } from 'react-native';

import { layoutSizes } from '@/styles/layoutSizes';

export const styles = StyleSheet.create({
  scanPanel: { flexDirection: 'row', alignItems: 'center', gap: layoutSizes.gap.lg },
  scanText: { flex: 1 },
  homeOptions: { flexDirection: 'row', flexWrap: 'wrap', gap: layoutSizes.gap.sm },
});
