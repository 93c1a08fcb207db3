import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AxisLabel } from './AxisLabel';
import { styles } from './ChartPlot.styles';

interface ChartPlotProps {
  /** From top to bottom, one for each grid line. */
  labels: string[];
  height: number;
  children: ReactNode;
}

export function ChartPlot({ labels, height, children }: ChartPlotProps) {
  return (
    <View style={[styles.plot, { height }]}>
      {labels.map((label) => (
        <View key={label} style={styles.gridLine}>
          <View style={styles.label}>
            <AxisLabel>{label}</AxisLabel>
          </View>
        </View>
      ))}
      <View style={styles.series}>{children}</View>
    </View>
  );
}
