import { StyleSheet } from 'react-native';

import { layoutSizes } from '@/styles/layoutSizes';

export const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', paddingVertical: layoutSizes.gap.sm },
  title: { alignSelf: 'center', maxWidth: 350, marginTop: layoutSizes.gap.lg },
  message: { alignSelf: 'center', maxWidth: 310, marginTop: layoutSizes.gap.sm, lineHeight: 24 },
  actions: { gap: layoutSizes.gap.md, marginTop: layoutSizes.gap.xxl },
});
