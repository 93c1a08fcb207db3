import SystemPicker from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';

import { buildHome, THERMOSTAT_ID } from '../../dev/inMemoryApi/fixtures';
import { renderApp } from '../../dev/testing/renderApp';
import { pressControl } from '../../dev/testing/userActions';
import { IosDateTimePicker } from './IosDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

const getSpinnerProps = () => SystemPicker.mock.lastCall[0];

beforeEach(async () => {
  await renderApp(`/thermostats/${THERMOSTAT_ID}/holiday`, {
    homes: [buildHome({ timeZone: 'Europe/London' })],
    services: { DateTimePicker: IosDateTimePicker },
  });
  await pressControl('button', /^Ends/);
  act(() => getSpinnerProps().onValueChange({}, new Date('2027-01-20T17:15:00Z')));
});

test("the spinner has 15-minute steps in the home's zone", () => {
  expect(getSpinnerProps()).toMatchObject({
    display: 'spinner',
    minuteInterval: 15,
    timeZoneName: 'Europe/London',
  });
});

test('Done applies the picked value', async () => {
  await pressControl('button', 'Done');
  expect(screen.getByRole('button', { name: 'Ends, Wed 20 Jan, 17:15' })).toBeOnTheScreen();
});

test('closing the sheet discards the picked value', async () => {
  await pressControl('button', 'Close');
  await pressControl('button', /^Ends/);
  expect(getSpinnerProps().value).toEqual(new Date('2027-01-18T18:00:00Z'));
});
