import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { AppText } from '@/components/AppText/AppText';

import { seriesColors } from '../chartLayout';
import { styles } from './ChartReadout.styles';

const MARKER_SIZE = 11;

// Each marker repeats the shape of its series, so that colour is not the only signal.
const markerStrokes = {
  measured: { strokeWidth: 2.5 },
  setpoint: { strokeWidth: 2, strokeDasharray: '4 3' },
  heating: { strokeWidth: MARKER_SIZE },
  temperatureRange: { strokeWidth: 5 },
} as const;

export interface ReadoutItem {
  series: keyof typeof markerStrokes;
  label: string;
  value: string;
}

/** A chart's legend, with the value of each series at the touched position. */
export function ChartReadout({ items, action }: { items: ReadoutItem[]; action?: ReactNode }) {
  return (
    <View style={styles.row}>
      {items.map(({ series, label, value }) => (
        <View key={series} aria-hidden style={styles.item}>
          <View style={styles.legend}>
            <Svg width={MARKER_SIZE} height={MARKER_SIZE} style={styles.marker}>
              <Line
                x2="100%"
                y1="50%"
                y2="50%"
                stroke={seriesColors[series]}
                {...markerStrokes[series]}
              />
            </Svg>
            <AppText variant="caption" color="textMuted" style={styles.label}>
              {label}
            </AppText>
          </View>
          <AppText weight="medium">{value}</AppText>
        </View>
      ))}
      {action}
    </View>
  );
}
