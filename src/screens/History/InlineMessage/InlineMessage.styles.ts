import { StyleSheet } from 'react-native';

import { layoutSizes } from '@/styles/layoutSizes';

export const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: layoutSizes.gap.md, paddingVertical: layoutSizes.gap.xl },
  texts: { alignSelf: 'stretch', gap: layoutSizes.gap.xs },
});
