import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DateTimeRow } from '@/components/DateTimeRow/DateTimeRow';
import { PillButton } from '@/components/PillButton/PillButton';
import { SurfacePanel } from '@/components/SurfacePanel/SurfacePanel';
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

function getNextPickerStep(time: Date): Date {
  return new Date((Math.floor(time.getTime() / PICKER_STEP_MS) + 1) * PICKER_STEP_MS);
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

  return (
    <>
      <SurfacePanel>
        <DateTimeRow
          label={label}
          mode="datetime"
          value={endTime}
          timeZone={timeZone}
          minimumDate={getNextPickerStep(startTime)}
          maximumDate={latestEndTime}
          onChange={onChange}
        />
      </SurfacePanel>
      <View role="radiogroup" aria-label={t('detail.endTime.duration')} style={styles.pillRow}>
        {PRESET_DURATIONS_MINUTES.map((minutes) => (
          <PillButton
            key={minutes}
            role="radio"
            grow
            label={format.formatDuration(minutes)}
            selected={addMinutes(startTime, minutes).getTime() === endTime.getTime()}
            onPress={() => onChange(addMinutes(startTime, minutes))}
          />
        ))}
      </View>
    </>
  );
}
