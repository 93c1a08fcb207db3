import { StyleSheet } from 'react-native';

import { colors } from '@/styles/colors';
import { layoutSizes } from '@/styles/layoutSizes';

export const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    start: layoutSizes.gutter,
    end: layoutSizes.gutter,
    flexDirection: 'row',
    borderRadius: layoutSizes.radius.field,
    backgroundColor: colors.selectedFill,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.4)',
  },
  notice: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: layoutSizes.gap.lg,
  },
  message: { flex: 1 },
  action: { justifyContent: 'center', maxWidth: '40%', paddingEnd: layoutSizes.gap.lg },
});
