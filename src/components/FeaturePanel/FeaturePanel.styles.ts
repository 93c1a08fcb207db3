import { StyleSheet } from 'react-native';

import { layoutSizes } from '@/styles/layoutSizes';

export const styles = StyleSheet.create({
  panel: { flexDirection: 'row', alignItems: 'center', gap: layoutSizes.gap.lg },
  texts: { flex: 1, gap: 2 },
});
