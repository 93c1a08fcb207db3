import { StyleSheet } from 'react-native';

import { layoutSizes } from '@/styles/layoutSizes';

export const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', paddingBottom: layoutSizes.gap.lg },
  title: { marginTop: layoutSizes.gap.lg },
  message: { alignSelf: 'center', maxWidth: 310, marginTop: layoutSizes.gap.sm, lineHeight: 24 },
  actions: { gap: layoutSizes.gap.md, marginTop: layoutSizes.gap.xxl },
});
