import { StyleSheet } from 'react-native';

import { layoutSizes } from '@/styles/layoutSizes';

export const styles = StyleSheet.create({
  // Cancels the button's padding, so that its text lines up with the edge of the row.
  revokeButton: { marginHorizontal: -layoutSizes.gap.lg },
});
