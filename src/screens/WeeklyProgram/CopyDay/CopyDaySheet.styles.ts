import { StyleSheet } from 'react-native';

import { layoutSizes } from '@/styles/layoutSizes';

export const styles = StyleSheet.create({
  groups: { flexDirection: 'row', flexWrap: 'wrap', gap: layoutSizes.gap.sm },
  days: { paddingHorizontal: 0, backgroundColor: 'transparent' },
});
