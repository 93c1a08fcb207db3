import { StyleSheet } from 'react-native';

import { colors } from '@/styles/colors';

import { LABEL_HEIGHT, VALUE_AXIS_WIDTH } from '../chartLayout';

const LABEL_GAP = 6;
// A long label may reach into the panel's padding.
const LABEL_OVERHANG = 12;

export const styles = StyleSheet.create({
  plot: { justifyContent: 'space-between' },
  tick: { height: 1, flexDirection: 'row', alignItems: 'center', gap: LABEL_GAP },
  label: {
    width: VALUE_AXIS_WIDTH - LABEL_GAP + LABEL_OVERHANG,
    height: LABEL_HEIGHT,
    marginLeft: -LABEL_OVERHANG,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  gridLine: { flex: 1, height: 1, backgroundColor: colors.divider },
  series: { position: 'absolute', top: 0, left: VALUE_AXIS_WIDTH },
});
