import { StyleSheet } from 'react-native';

import { colors } from '@/styles/colors';

import { seriesColors } from '../chartLayout';

export const PLOT_HEIGHT = 180;
const DOT_SIZE = 12;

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
});
