import { Fragment, type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '@/components/AppText/AppText';
import { useFormatters } from '@/hooks/useFormatters';

import { BandBar } from './BandBar';
import { styles } from './DayTimeline.styles';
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

function BoundaryHandle({ start, isDragged }: { start: string; isDragged: boolean }): ReactElement {
  const { formatTimeOfDay } = useFormatters();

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
              {formatTimeOfDay(start)}
            </AppText>
          </View>
          <View style={styles.guideLine} />
        </>
      )}
      <View style={styles.handle} />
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

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={label}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <View style={styles.chart}>
          {bands.map(({ start, setpointC }, index) => (
            <Fragment key={index}>
              {index > 0 && !disabled && (
                <BoundaryHandle start={start} isDragged={index === draggedIndex} />
              )}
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
