import { StyleSheet } from 'react-native';

import { layoutSizes } from '@/styles/layoutSizes';

const { gap } = layoutSizes;

export const styles = StyleSheet.create({
  content: { gap: gap.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: gap.md },
  title: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: gap.sm },
});
