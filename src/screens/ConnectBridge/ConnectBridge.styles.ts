import { Platform, StyleSheet } from 'react-native';

import { layoutSizes } from '@/styles/layoutSizes';

export const styles = StyleSheet.create({
  commandPanel: { gap: layoutSizes.gap.md, borderRadius: layoutSizes.radius.row },
  command: {
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
    lineHeight: 23,
    textAlign: 'left',
    writingDirection: 'ltr',
  },
});
