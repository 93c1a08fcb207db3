import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DateTimeRow } from '@/components/DateTimeRow/DateTimeRow';
import { PillButton } from '@/components/PillButton/PillButton';
import { SurfacePanel } from '@/components/SurfacePanel/SurfacePanel';
import { TimeZoneNotice } from '@/components/TimeZoneNotice/TimeZoneNotice';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/localization/useTranslation';

import { addMinutes } from './addMinutes';
import { styles } from './ThermostatDetailScreen.styles';

const PRESET_DURATIONS_MINUTES = [60, 120, 180, 240];
const PICKER_STEP_MS = 15 * 60_000;

interface EndTimeFieldProps {
  label: string;
  startTime: Date;
  endTime: Date;
  latestEndTime: Date;
  timeZone: string;
  onChange: (endTime: Date) => void;
}

function roundUpToPickerStep(time: Date): Date {
  return new Date(Math.ceil(time.getTime() / PICKER_STEP_MS) * PICKER_STEP_MS);
}

export function EndTimeField({
  label,
  startTime,
  endTime,
  latestEndTime,
  timeZone,
  onChange,
}: EndTimeFieldProps): ReactElement {
  const t = useTranslation();
  const format = useFormatters(timeZone);
  const presets = PRESET_DURATIONS_MINUTES.map((minutes) => ({
    time: addMinutes(startTime, minutes),
    label: format.formatDuration(minutes),
  }));

  return (
    <>
      <SurfacePanel>
        <DateTimeRow
          label={label}
          mode="datetime"
          value={endTime}
          timeZone={timeZone}
          minimumDate={roundUpToPickerStep(addMinutes(startTime, 1))}
          maximumDate={latestEndTime}
          onChange={onChange}
        />
      </SurfacePanel>
      <View role="radiogroup" aria-label={t('detail.endTime.duration')} style={styles.pillRow}>
        {presets.map((preset) => (
          <PillButton
            key={preset.time.getTime()}
            grow
            label={preset.label}
            selected={preset.time.getTime() === endTime.getTime()}
            onPress={() => onChange(preset.time)}
          />
        ))}
      </View>
      <TimeZoneNotice timeZone={timeZone} />
    </>
  );
}
