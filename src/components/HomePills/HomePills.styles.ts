import { StyleSheet } from 'react-native';

import { layoutSizes } from '@/styles/layoutSizes';

export const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  pills: { alignItems: 'center', gap: layoutSizes.gap.sm },
});
