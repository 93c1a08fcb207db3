import { StyleSheet } from 'react-native';

import { layoutSizes } from '@/styles/layoutSizes';

export const styles = StyleSheet.create({
  panel: { gap: layoutSizes.gap.md, marginTop: layoutSizes.gap.sm },
});
