import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/localization/useTranslation';
import type { DateTimePickerProps } from '@/services/DateTimePicker';

/** Android has no date-time dialog, so the time dialog follows the date dialog. */
export function AndroidDateTimePicker(props: DateTimePickerProps) {
  const t = useTranslation();
  const { hourCycle } = useFormatters();

  function openDialog(mode: 'date' | 'time', value: Date) {
    const isLastDialog = mode === 'time' || props.mode === 'date';
    DateTimePickerAndroid.open({
      mode,
      value,
      timeZoneName: props.timeZone,
      minimumDate: props.minimumDate,
      maximumDate: props.maximumDate,
      minuteInterval: props.minuteInterval,
      is24Hour: hourCycle === 24,
      positiveButton: { label: t(isLastDialog ? 'common.done' : 'common.continue') },
      negativeButton: { label: t('common.cancel') },
      onValueChange: (_, pickedValue) =>
        isLastDialog ? props.onConfirm(pickedValue) : openDialog('time', pickedValue),
      onDismiss: props.onClose,
      onError: props.onClose,
    });
  }

  const openFirstDialog = useEffectEvent(() =>
    openDialog(props.mode === 'time' ? 'time' : 'date', props.value),
  );
  useEffect(() => {
    if (props.visible) openFirstDialog();
  }, [props.visible]);

  return null;
}
