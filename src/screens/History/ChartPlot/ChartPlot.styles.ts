import { StyleSheet } from 'react-native';

import { colors } from '@/styles/colors';

import { LABEL_HEIGHT, VALUE_AXIS_WIDTH } from '../chartLayout';

// A long label may reach into the panel's padding.
const LABEL_OVERHANG = 14;

export const styles = StyleSheet.create({
  plot: { justifyContent: 'space-between', marginLeft: VALUE_AXIS_WIDTH },
  gridLine: { height: 1, backgroundColor: colors.divider },
  label: {
    position: 'absolute',
    top: -LABEL_HEIGHT / 2,
    right: '100%',
    width: VALUE_AXIS_WIDTH + LABEL_OVERHANG,
    height: LABEL_HEIGHT,
    justifyContent: 'center',
  },
  series: { position: 'absolute', top: 0, left: 0 },
});
