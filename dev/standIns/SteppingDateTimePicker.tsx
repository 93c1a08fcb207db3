import moment from 'moment-timezone';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText/AppText';
import { DateTimeSheet } from '@/components/DateTimeSheet/DateTimeSheet';
import { PressableSurface } from '@/components/PressableSurface/PressableSurface';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsRightToLeft } from '@/localization/useLanguage';
import type { DateTimeOptions, DateTimePickerProps } from '@/services/DateTimePicker';
import { colors } from '@/styles/colors';
import { layoutSizes } from '@/styles/layoutSizes';
import { clampDate } from '@/utils/clampDate';

/** Stands in for the system's picker: wheels whose neighbouring rows are buttons. */
export function SteppingDateTimePicker(props: DateTimePickerProps) {
  const isRightToLeft = useIsRightToLeft();
  return (
    <DateTimeSheet {...props}>
      {(draft, setDraft) => (
        <View style={[styles.wheels, isRightToLeft && styles.unmirrored]}>
          <View style={styles.selection} />
          {props.mode !== 'time' && (
            <Wheel {...props} unit="day" value={draft} onChange={setDraft} />
          )}
          {props.mode !== 'date' && (
            <>
              <Wheel {...props} unit="hour" value={draft} onChange={setDraft} />
              <Wheel {...props} unit="minutes" value={draft} onChange={setDraft} />
            </>
          )}
        </View>
      )}
    </DateTimeSheet>
  );
}

interface WheelProps extends DateTimeOptions {
  unit: 'day' | 'hour' | 'minutes';
  onChange: (value: Date) => void;
}

function Wheel({ unit, value, timeZone, minuteInterval, onChange, ...limits }: WheelProps) {
  const { formatDay, formatHour } = useFormatters(timeZone);
  const stepSize = unit === 'minutes' ? minuteInterval : 1;
  const addSteps = (stepCount: number) =>
    moment.tz(value, timeZone).add(stepCount * stepSize, unit);

  function formatRow(stepCount: number) {
    const time = addSteps(stepCount);
    if (unit === 'day') return formatDay(time.toDate());
    return unit === 'hour' ? formatHour(time.hour()) : time.format('mm');
  }

  function renderRow(stepCount: number, label: string) {
    const rowValue = clampDate(addSteps(stepCount).toDate(), limits);
    return (
      <PressableSurface
        aria-label={label}
        disabled={rowValue.getTime() === value.getTime()}
        onPress={() => onChange(rowValue)}
        style={styles.row}
      >
        <AppText variant={Math.abs(stepCount) === 1 ? 'bodyLarge' : 'secondary'} color="textMuted">
          {formatRow(stepCount)}
        </AppText>
      </PressableSurface>
    );
  }

  return (
    <View style={unit === 'day' ? styles.dayWheel : styles.timeWheel}>
      {renderRow(-2, `Two steps back, ${unit}`)}
      {renderRow(-1, `Previous ${unit}`)}
      <View style={styles.row}>
        <AppText variant="section" numberOfLines={1}>
          {formatRow(0)}
        </AppText>
      </View>
      {renderRow(1, `Next ${unit}`)}
      {renderRow(2, `Two steps forward, ${unit}`)}
    </View>
  );
}

const styles = StyleSheet.create({
  wheels: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  // Hours stand left of minutes in every language.
  unmirrored: { flexDirection: 'row-reverse' },
  selection: {
    position: 'absolute',
    width: '100%',
    height: layoutSizes.touchTarget,
    borderRadius: layoutSizes.radius.field,
    backgroundColor: colors.border,
  },
  dayWheel: { flexShrink: 1, width: 176 },
  timeWheel: { width: 66 },
  row: { alignItems: 'center', justifyContent: 'center', height: layoutSizes.touchTarget },
});
