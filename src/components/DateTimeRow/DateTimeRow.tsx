import { useState } from 'react';

import { ListRow } from '@/components/ListRow/ListRow';
import type { DisabledProps } from '@/components/PressableSurface/PressableSurface';
import { useFormatters } from '@/hooks/useFormatters';
import type { DateTimeOptions } from '@/services/DateTimePicker';
import { getServices } from '@/services/services';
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
  const { DateTimePicker } = getServices();
  const { formatClockTime, formatDateTime } = useFormatters(options.timeZone);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const formatValue = options.mode === 'time' ? formatClockTime : formatDateTime;

  function confirmValue(value: Date) {
    setIsPickerOpen(false);
    // Android's time dialog has no minimum or maximum.
    onChange(clampDate(value, options));
  }

  return (
    <>
      <ListRow
        title={label}
        value={valueText ?? formatValue(options.value)}
        disabled={disabled}
        disabledReason={disabledReason}
        onPress={() => setIsPickerOpen(true)}
      />
      <DateTimePicker
        visible={isPickerOpen}
        title={label}
        minuteInterval={minuteInterval}
        onConfirm={confirmValue}
        onClose={() => setIsPickerOpen(false)}
        {...options}
      />
    </>
  );
}
