import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { THERMOSTAT_ID } from '../../../dev/inMemoryApi/fixtures';
import { renderApp } from '../../../dev/testing/renderApp';
import { advanceTime } from '../../../dev/testing/testEnvironment';
import { pressControl } from '../../../dev/testing/userActions';

async function runNavigation(navigate) {
  act(navigate);
  await advanceTime(1000);
}

// A native modal is visible even where its parent screen is hidden.
function querySheet(title) {
  return screen.queryByText(title, { includeHiddenElements: true });
}

async function coverOpenSheet() {
  await renderApp(`/thermostats/${THERMOSTAT_ID}`);
  await pressControl('switch', 'Power');
  await runNavigation(() => router.navigate('/invites'));
}

test('a sheet is hidden while another screen covers its own', async () => {
  await coverOpenSheet();
  expect(querySheet('Turn off Living?')).toBeNull();
});

test('a hidden sheet returns with its screen', async () => {
  await coverOpenSheet();
  await runNavigation(() => router.back());
  expect(querySheet('Turn off Living?')).toBeOnTheScreen();
});

test('a sheet is hidden while another tab is selected', async () => {
  await renderApp('/account');
  await pressControl('button', /^Language/);
  expect(querySheet('Italiano')).toBeOnTheScreen();
  await runNavigation(() => router.navigate('/geolocation'));
  expect(querySheet('Italiano')).toBeNull();
});
