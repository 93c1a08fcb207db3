import SystemPicker from '@react-native-community/datetimepicker';

import { DateTimeSheet } from '@/components/DateTimeSheet/DateTimeSheet';
import { useFormatters } from '@/hooks/useFormatters';
import { useLanguage } from '@/localization/useLanguage';
import type { DateTimePickerProps } from '@/services/DateTimePicker';

export function IosDateTimePicker(props: DateTimePickerProps) {
  const language = useLanguage();
  const { hourCycle } = useFormatters();
  return (
    <DateTimeSheet {...props}>
      {(draft, setDraft) => (
        <SystemPicker
          // The other displays ignore `minuteInterval`.
          display="spinner"
          mode={props.mode}
          value={draft}
          timeZoneName={props.timeZone}
          minimumDate={props.minimumDate}
          maximumDate={props.maximumDate}
          minuteInterval={props.minuteInterval}
          // UIDatePicker takes its hour cycle only from its locale.
          locale={`${language}@hours=${hourCycle === 24 ? 'h23' : 'h12'}`}
          themeVariant="dark"
          onValueChange={(_, value) => setDraft(value)}
          style={{ alignSelf: 'center' }}
        />
      )}
    </DateTimeSheet>
  );
}
