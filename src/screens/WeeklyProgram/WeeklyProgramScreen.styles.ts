import { StyleSheet } from 'react-native';

import { layoutSizes } from '@/styles/layoutSizes';

export const styles = StyleSheet.create({
  copyButtons: { flexDirection: 'row', flexWrap: 'wrap', gap: layoutSizes.gap.sm },
});
