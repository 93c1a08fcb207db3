import type { ReactElement } from 'react';

import type { Band, DayProgram, SetpointRange } from '@/api/generated';
import { ActionButton } from '@/components/ActionButton/ActionButton';
import { BottomSheet } from '@/components/BottomSheet/BottomSheet';
import { SurfacePanel } from '@/components/SurfacePanel/SurfacePanel';
import { TemperatureStepper } from '@/components/TemperatureStepper/TemperatureStepper';
import { useFormatters } from '@/hooks/useFormatters';
import type { SheetProps } from '@/hooks/useSheetState';
import { useTranslation } from '@/localization/useTranslation';
import { serializeTimeOfDay } from '@/utils/bandTimes';

import { getBandLimits, setBandSetpoint } from '../editing/bandEditing';
import { BoundaryTimeRow } from './BoundaryTimeRow';

interface BandSheetProps extends SheetProps {
  day: DayProgram;
  bandIndex: number;
  setpointRange: SetpointRange;
  onChange: (bands: Band[]) => void;
}

/** Each change goes straight into the draft, so dismissing the sheet loses nothing. */
export function BandSheet({
  day,
  bandIndex,
  setpointRange,
  onChange,
  ...sheetProps
}: BandSheetProps): ReactElement | null {
  const t = useTranslation();
  const format = useFormatters();
  const { bands, weekday } = day;
  const band = bands[bandIndex];
  if (!band) return null;
  const { earliestMinute, latestMinute } = getBandLimits(bands, bandIndex);

  return (
    <BottomSheet
      {...sheetProps}
      title={t('program.band.title', {
        day: format.formatWeekday(weekday, 'long'),
        number: format.formatNumber(bandIndex + 1),
      })}
      subtitle={t('program.band.limits', {
        earliest: format.formatTimeOfDay(serializeTimeOfDay(earliestMinute)),
        latest: format.formatTimeOfDay(serializeTimeOfDay(latestMinute)),
      })}
      footer={<ActionButton label={t('common.done')} onPress={sheetProps.onClose} />}
    >
      <SurfacePanel padded>
        <TemperatureStepper
          {...setpointRange}
          label={t('program.band.temperature')}
          caption={t('program.band.temperature')}
          valueC={band.setpointC}
          onChange={(setpointC) => onChange(setBandSetpoint(bands, bandIndex, setpointC))}
        />
      </SurfacePanel>
      <SurfacePanel>
        <BoundaryTimeRow
          label={t('program.band.start')}
          bands={bands}
          boundaryIndex={bandIndex}
          onChange={onChange}
        />
        <BoundaryTimeRow
          label={t('program.band.end')}
          bands={bands}
          boundaryIndex={bandIndex + 1}
          onChange={onChange}
        />
      </SurfacePanel>
    </BottomSheet>
  );
}
