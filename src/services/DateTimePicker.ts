import type { DateLimits } from '@/utils/clampDate';

export interface DateTimeOptions extends DateLimits {
  mode: 'time' | 'date' | 'datetime';
  value: Date;
  /** The IANA zone in which `value` is shown and edited. */
  timeZone: string;
  minuteInterval: 1 | 5 | 15 | 30;
}

export interface DateTimePickerProps extends DateTimeOptions {
  visible: boolean;
  title: string;
  onConfirm: (value: Date) => void;
  onClose: () => void;
}
