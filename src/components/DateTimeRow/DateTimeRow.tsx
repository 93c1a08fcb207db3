import { use } from 'react';

import {
  OpenSheetPickerContext,
  useDateTimePicker,
} from '@/components/BottomSheet/useDateTimePicker';
import { ListRow } from '@/components/ListRow/ListRow';
import type { DisabledProps } from '@/components/PressableSurface/PressableSurface';
import { useFormatters } from '@/hooks/useFormatters';
import type { DateTimeOptions } from '@/services/DateTimePicker';
import { clampDate } from '@/utils/clampDate';

interface DateTimeRowProps extends Omit<DateTimeOptions, 'minuteInterval'>, DisabledProps {
  label: string;
  minuteInterval?: DateTimeOptions['minuteInterval'];
  /** Replaces the formatted value. */
  valueText?: string;
  onChange: (value: Date) => void;
}

export function DateTimeRow({
  label,
  minuteInterval = 15,
  valueText,
  onChange,
  disabled,
  disabledReason,
  ...options
}: DateTimeRowProps) {
  const { formatClockTime, formatDateTime } = useFormatters(options.timeZone);
  const openSheetPicker = use(OpenSheetPickerContext);
  const ownPicker = useDateTimePicker();
  const formatValue = options.mode === 'time' ? formatClockTime : formatDateTime;

  function openPicker() {
    (openSheetPicker ?? ownPicker.openPicker)({
      ...options,
      title: label,
      minuteInterval,
      // Android's time dialog has no minimum or maximum.
      onConfirm: (value) => onChange(clampDate(value, options)),
    });
  }

  return (
    <>
      <ListRow
        title={label}
        value={valueText ?? formatValue(options.value)}
        disabled={disabled}
        disabledReason={disabledReason}
        onPress={openPicker}
      />
      {ownPicker.picker}
    </>
  );
}
