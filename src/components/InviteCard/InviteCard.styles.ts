import { StyleSheet } from 'react-native';

import { layoutSizes } from '@/styles/layoutSizes';

const { gap } = layoutSizes;

export const styles = StyleSheet.create({
  card: { gap: gap.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: gap.sm,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: gap.sm, marginTop: gap.sm },
  action: { flexGrow: 1 },
});
