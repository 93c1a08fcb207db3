import { StyleSheet } from 'react-native';

import { colors } from '@/styles/colors';
import { layoutSizes } from '@/styles/layoutSizes';

const { gap, gutter, radius } = layoutSizes;

export const styles = StyleSheet.create({
  homeBar: { flexDirection: 'row', paddingHorizontal: gutter, paddingBottom: gap.md },
  stack: { gap: gap.md },
  status: { flexDirection: 'row', alignItems: 'center', gap: gap.md },
  statusTexts: { flex: 1 },
  geofencePanel: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.surface },
  map: { height: 190 },
  geofenceControls: { gap: gap.sm, padding: gap.lg },
  radiusRow: { flexDirection: 'row', justifyContent: 'space-between', gap: gap.md },
  buttonRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: gap.sm },
  button: { flexGrow: 1, flexShrink: 1 },
});
