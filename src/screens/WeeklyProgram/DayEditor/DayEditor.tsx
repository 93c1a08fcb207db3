import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { Band, DayProgram, SetpointRange } from '@/api/generated';
import { AppText } from '@/components/AppText/AppText';
import type { DisabledProps } from '@/components/PressableSurface/PressableSurface';
import { SurfacePanel } from '@/components/SurfacePanel/SurfacePanel';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/localization/useTranslation';
import { getBandEnd } from '@/utils/bandTimes';
import { playSelectionHaptic } from '@/utils/haptics';

import { DayTimeline } from '../DayTimeline/DayTimeline';
import type { Boundary } from '../DayTimeline/timelineGeometry';
import { moveBoundary } from '../editing/bandEditing';
import { BandRow } from './BandRow';
import { BandSheet } from './BandSheet';
import { styles } from './DayEditor.styles';

const CLOSED_SHEET = { visible: false, bandIndex: 0 };

interface DayEditorProps extends DisabledProps {
  day: DayProgram;
  setpointRange: SetpointRange;
  onChange: (bands: Band[]) => void;
}

/** A drag is local state until its release, so that it re-renders nothing outside this day. */
export function DayEditor({
  day,
  setpointRange,
  onChange,
  ...disabledProps
}: DayEditorProps): ReactElement {
  const t = useTranslation();
  const { formatWeekday } = useFormatters();
  const [draggedBoundary, setDraggedBoundary] = useState<Boundary | null>(null);
  const [sheet, setSheet] = useState(CLOSED_SHEET);
  // A live update from 6 to 4 bands can remove the band that the sheet shows.
  if (sheet.bandIndex >= day.bands.length) setSheet(CLOSED_SHEET);
  const bands = draggedBoundary
    ? moveBoundary(day.bands, draggedBoundary.index, draggedBoundary.minute)
    : day.bands;
  const dayName = formatWeekday(day.weekday, 'long');

  function previewBoundary(boundary: Boundary | null): void {
    setDraggedBoundary(boundary);
    if (boundary) playSelectionHaptic();
  }

  function openBandSheet(bandIndex: number): void {
    setSheet({ visible: true, bandIndex });
  }

  return (
    <>
      <SurfacePanel style={styles.panel}>
        <View style={styles.chart}>
          <View style={[styles.header, draggedBoundary && styles.hiddenHeader]}>
            <AppText role="heading" variant="bodyLarge" style={styles.dayName}>
              {dayName}
            </AppText>
            {!disabledProps.disabled && (
              <AppText variant="caption" color="textMuted">
                {t('program.dragHint')}
              </AppText>
            )}
          </View>
          <DayTimeline
            label={t('program.timeline', { day: dayName })}
            bands={bands}
            draggedIndex={draggedBoundary?.index}
            disabled={disabledProps.disabled}
            onPreview={previewBoundary}
            onMove={({ index, minute }) => onChange(moveBoundary(day.bands, index, minute))}
            onPressBand={openBandSheet}
          />
        </View>
        {bands.map((band, index) => (
          <BandRow
            key={index}
            {...disabledProps}
            band={band}
            bandIndex={index}
            bandEnd={getBandEnd(bands, index)}
            onPress={() => openBandSheet(index)}
          />
        ))}
      </SurfacePanel>
      <BandSheet
        {...sheet}
        day={day}
        setpointRange={setpointRange}
        onChange={onChange}
        onClose={() => setSheet({ ...sheet, visible: false })}
      />
    </>
  );
}
