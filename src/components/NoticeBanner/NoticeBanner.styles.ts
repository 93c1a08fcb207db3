import { StyleSheet } from 'react-native';

import { colors } from '@/styles/colors';
import { layoutSizes } from '@/styles/layoutSizes';

export const styles = StyleSheet.create({
  // A long action moves under the text.
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: layoutSizes.gap.sm,
    paddingHorizontal: layoutSizes.gap.lg,
    paddingVertical: layoutSizes.gap.md,
    borderRadius: layoutSizes.radius.row,
    borderWidth: 1,
    backgroundColor: colors.sheet,
  },
  notice: {
    flexGrow: 1,
    flexBasis: 200,
    flexDirection: 'row',
    alignItems: 'center',
    gap: layoutSizes.gap.md,
  },
  texts: { flex: 1, gap: 2 },
});
