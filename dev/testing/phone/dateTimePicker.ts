/** The Android dialogs of @react-native-community/datetimepicker. */
import moment from 'moment-timezone';

interface DialogOptions {
  mode: 'date' | 'time';
  value: Date;
  timeZoneName: string;
  onValueChange: (event: object, value: Date) => void;
}

let openDialog: DialogOptions | undefined;

export const DateTimePickerAndroid = {
  open(options: DialogOptions): void {
    openDialog = options;
  },
};

/** Like DatePickerModule and TimePickerModule, it takes the other fields from the dialog's `value`. */
export function confirmDialog(mode: DialogOptions['mode'], fields: moment.MomentSetObject): void {
  if (openDialog?.mode !== mode) throw new Error(`No dialog with mode ${mode} is open.`);
  const { value, timeZoneName, onValueChange } = openDialog;
  openDialog = undefined;
  onValueChange({}, moment.tz(value, timeZoneName).set(fields).toDate());
}
