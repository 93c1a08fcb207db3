import { StyleSheet } from 'react-native';

import { colors } from '@/styles/colors';

import { seriesColors, VALUE_AXIS_WIDTH } from '../chartLayout';

export const PLOT_HEIGHT = 180;
const DOT_SIZE = 12;
const MARKER_SIZE = 22;
export const MARKER_ICON_SIZE = 13;

export const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    margin: -DOT_SIZE / 2,
    borderRadius: DOT_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: seriesColors.measured,
  },
  markers: { height: MARKER_SIZE, marginVertical: 4, marginLeft: VALUE_AXIS_WIDTH },
  marker: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: MARKER_SIZE / 2,
    backgroundColor: colors.accent,
  },
});
