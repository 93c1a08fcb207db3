import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { AndroidDateTimePicker } from './AndroidDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));

const PICKED_DAY = new Date('2027-01-20T11:00:00Z');
const PICKED_TIME = new Date('2027-01-20T17:15:00Z');
const props = {
  visible: true,
  mode: 'datetime',
  value: new Date('2027-01-11T11:00:00Z'),
  timeZone: 'Europe/London',
  minuteInterval: 15,
  onConfirm: jest.fn(),
  onClose: jest.fn(),
};

const getDialog = () => DateTimePickerAndroid.open.mock.lastCall[0];

beforeEach(() => jest.clearAllMocks());

test("the time dialog follows the date dialog, on the picked day in the home's zone", () => {
  render(<AndroidDateTimePicker {...props} />);
  expect(getDialog()).toMatchObject({ mode: 'date', timeZoneName: 'Europe/London' });
  getDialog().onValueChange({}, PICKED_DAY);
  expect(getDialog()).toMatchObject({
    mode: 'time',
    value: PICKED_DAY,
    timeZoneName: 'Europe/London',
  });
  getDialog().onValueChange({}, PICKED_TIME);
  expect(props.onConfirm.mock.calls).toEqual([[PICKED_TIME]]);
});

test('dismissing the time dialog discards the picked day', () => {
  render(<AndroidDateTimePicker {...props} />);
  getDialog().onValueChange({}, PICKED_DAY);
  getDialog().onDismiss();
  expect(props.onClose).toHaveBeenCalled();
  expect(props.onConfirm).not.toHaveBeenCalled();
});

test('the time mode opens only the time dialog', () => {
  render(<AndroidDateTimePicker {...props} mode="time" />);
  expect(getDialog()).toMatchObject({ mode: 'time', minuteInterval: 15, is24Hour: true });
});

test('a render while the dialog is open does not reset it', () => {
  render(<AndroidDateTimePicker {...props} />);
  screen.rerender(<AndroidDateTimePicker {...props} value={PICKED_DAY} onClose={() => {}} />);
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});
