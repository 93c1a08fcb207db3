import { StyleSheet } from 'react-native';

import { layoutSizes } from '@/styles/layoutSizes';

export const styles = StyleSheet.create({
  panel: { padding: 18, borderRadius: layoutSizes.radius.card },
});
