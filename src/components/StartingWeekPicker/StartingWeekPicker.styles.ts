import { StyleSheet } from 'react-native';

import { layoutSizes } from '@/styles/layoutSizes';

export const styles = StyleSheet.create({
  picker: { gap: layoutSizes.gap.md },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: layoutSizes.gap.sm },
  preview: { paddingTop: layoutSizes.gap.xs, borderRadius: layoutSizes.radius.row },
});
