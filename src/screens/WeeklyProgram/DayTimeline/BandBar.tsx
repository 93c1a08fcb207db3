import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import type { Band } from '@/api/generated';
import { AppText } from '@/components/AppText/AppText';
import { useFormatters } from '@/hooks/useFormatters';
import { getBandColor } from '@/styles/colors';
import { getBoundaryMinute, MINUTES_PER_DAY } from '@/utils/bandTimes';

import { styles } from './DayTimeline.styles';
import { type Boundary, getBarHeight } from './timelineGeometry';

const LABEL_CHARACTER_WIDTH = 6;
const LABEL_MARGIN = 6;

interface BandBarProps {
  bands: Band[];
  bandIndex: number;
  setpointC: number;
  chartWidth: number;
  draggedBoundary: SharedValue<Boundary | null>;
}

export function BandBar({
  bands,
  bandIndex,
  setpointC,
  chartWidth,
  draggedBoundary,
}: BandBarProps): ReactElement {
  const format = useFormatters();
  const startMinute = getBoundaryMinute(bands, bandIndex);
  const endMinute = getBoundaryMinute(bands, bandIndex + 1);
  const label = format.formatNumber(format.convertDegrees(setpointC), 1);
  const barWidth = ((endMinute - startMinute) / MINUTES_PER_DAY) * chartWidth;
  const doesLabelFit = barWidth >= label.length * LABEL_CHARACTER_WIDTH + LABEL_MARGIN;

  const columnStyle = useAnimatedStyle(() => {
    const boundary = draggedBoundary.get();
    const start = boundary?.index === bandIndex ? boundary.minute : startMinute;
    const end = boundary?.index === bandIndex + 1 ? boundary.minute : endMinute;
    return { flexGrow: end - start };
  });

  return (
    <Animated.View style={[styles.column, columnStyle]}>
      <View
        style={[
          styles.bar,
          { height: getBarHeight(setpointC, bands), backgroundColor: getBandColor(setpointC) },
        ]}
      >
        {doesLabelFit && (
          <AppText variant="caption" weight="bold" numberOfLines={1} maxFontSizeMultiplier={1}>
            {label}
          </AppText>
        )}
      </View>
    </Animated.View>
  );
}
