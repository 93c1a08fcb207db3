import { StyleSheet } from 'react-native';

import { layoutSizes } from '@/styles/layoutSizes';

export const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: layoutSizes.gap.md,
    minHeight: layoutSizes.controlHeight,
    paddingVertical: layoutSizes.gap.xs,
  },
  // The value moves under the title where the two do not fit on one line.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: layoutSizes.gap.md,
    paddingVertical: 6,
  },
  titles: { maxWidth: '100%' },
  // A long subtitle wraps before it displaces the value.
  titlesWithSubtitle: { flexGrow: 1, flexBasis: '50%' },
});
