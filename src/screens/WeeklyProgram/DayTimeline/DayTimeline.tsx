import { Fragment, type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '@/components/AppText/AppText';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsRightToLeft } from '@/localization/useLanguage';
import { MINUTES_PER_DAY, serializeTimeOfDay } from '@/utils/bandTimes';

import { BandBar } from './BandBar';
import { styles } from './DayTimeline.styles';
import { type Boundary, listMovableBoundaries } from './timelineGeometry';
import { type TimelineGestureOptions, useTimelineGesture } from './useTimelineGesture';

const AXIS_LABELS = [
  { hour: 0, style: styles.startLabel },
  { hour: 6, style: styles.quarterLabel },
  { hour: 12, style: styles.middleLabel },
  { hour: 18, style: styles.quarterLabel },
  { hour: 24, style: styles.endLabel },
];

interface DayTimelineProps extends TimelineGestureOptions {
  label: string;
  draggedIndex?: number;
}

interface BoundaryHandleProps {
  boundary: Boundary;
  chartWidth: number;
  isDragged: boolean;
}

function BoundaryHandle({ boundary, chartWidth, isDragged }: BoundaryHandleProps): ReactElement {
  const { formatTimeOfDay } = useFormatters();
  const direction = useIsRightToLeft() ? -1 : 1;
  const offset = ((boundary.handleMinute - boundary.minute) / MINUTES_PER_DAY) * chartWidth;

  return (
    <View style={styles.boundary}>
      {isDragged && (
        <>
          <View style={styles.tooltip}>
            <AppText
              variant="secondary"
              weight="bold"
              color="textOnSelected"
              maxFontSizeMultiplier={1}
            >
              {formatTimeOfDay(serializeTimeOfDay(boundary.minute))}
            </AppText>
          </View>
          <View style={styles.guideLine} />
        </>
      )}
      <View style={[styles.handle, { transform: [{ translateX: direction * offset }] }]} />
    </View>
  );
}

function HourAxis(): ReactElement {
  const { formatHour } = useFormatters();

  return (
    <View style={styles.axis}>
      {AXIS_LABELS.map(({ hour, style }) => (
        <View key={hour} style={style}>
          <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1}>
            {formatHour(hour)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

/** To a screen reader this is one image: the band rows and their sheet make the same edits. */
export function DayTimeline({ label, draggedIndex, ...options }: DayTimelineProps): ReactElement {
  const { bands, disabled } = options;
  const [width, setWidth] = useState(0);
  const { gesture, draggedBoundary } = useTimelineGesture(options, width);
  const boundaries = disabled ? [] : listMovableBoundaries(bands, width);

  function renderHandle(bandIndex: number): ReactNode {
    const boundary = boundaries.find(({ index }) => index === bandIndex);
    const isDragged = bandIndex === draggedIndex;
    return (
      boundary && <BoundaryHandle boundary={boundary} chartWidth={width} isDragged={isDragged} />
    );
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={label}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <View style={styles.chart}>
          {bands.map(({ setpointC }, index) => (
            <Fragment key={index}>
              {renderHandle(index)}
              <BandBar
                bands={bands}
                bandIndex={index}
                setpointC={setpointC}
                chartWidth={width}
                draggedBoundary={draggedBoundary}
              />
            </Fragment>
          ))}
        </View>
        <HourAxis />
      </View>
    </GestureDetector>
  );
}
