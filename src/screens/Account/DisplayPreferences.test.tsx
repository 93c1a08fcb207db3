import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { setPreferences } from '@/localization/usePreferenceStore';

import { renderApp } from '../../../dev/testing/renderApp';
import { pressControl } from '../../../dev/testing/userActions';

async function choosePreference(rowName, optionName) {
  await pressControl('button', rowName);
  await pressControl('radio', optionName);
}

const readStoredPreferences = async () =>
  JSON.parse(await AsyncStorage.getItem('tepore.preferences')).state;

beforeEach(async () => {
  setPreferences({
    language: undefined,
    temperatureScale: undefined,
    hourCycle: undefined,
    showsSecondScale: true,
  });
  await renderApp('/account');
});

test('Fahrenheit changes the readings on the cards', async () => {
  await pressControl('radio', 'Fahrenheit');
  await pressControl('tab', 'Homes');
  expect(screen.getByText('66.9°')).toBeOnTheScreen();
});

test('the second scale can be switched off', async () => {
  await pressControl('switch', 'Show the second scale');
  await pressControl('tab', 'Homes');
  expect(screen.queryByText(/66\.9/)).not.toBeOnTheScreen();
});

test("a choice is stored without the phone's own settings", async () => {
  await choosePreference(/^Clock/, '12-hour');
  expect(await readStoredPreferences()).toEqual({ hourCycle: 12, showsSecondScale: true });
});

test('Automatic removes the stored choice', async () => {
  await choosePreference(/^Clock/, '12-hour');
  await choosePreference(/^Clock/, /^Automatic/);
  expect(await readStoredPreferences()).toEqual({ showsSecondScale: true });
});

test('Hebrew turns the text right to left at once', async () => {
  await choosePreference(/^Language/, 'עברית');
  expect(screen.getByText('עברית')).toHaveStyle({ writingDirection: 'rtl' });
});
