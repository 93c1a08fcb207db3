import { act, screen } from '@testing-library/react-native';

import { offerStartingWeek } from '@/store/useStartingWeekOfferStore';

import { buildId, buildThermostat, THERMOSTAT_ID } from '../../../dev/inMemoryApi/fixtures';
import { defineFailingRoute } from '../../../dev/inMemoryApi/route';
import { buildProgram } from '../../../dev/testing/programFixtures';
import { renderApp } from '../../../dev/testing/renderApp';
import { advanceTime } from '../../../dev/testing/testEnvironment';
import { pressControl } from '../../../dev/testing/userActions';

const STUDY_PROGRAM = buildProgram({ '00:00': 15, '07:00': 22.5, '09:00': 16, '18:00': 21 });

async function openOffer(routes = []) {
  const study = buildThermostat({ id: buildId(10), name: 'Study', ...STUDY_PROGRAM });
  const api = await renderApp('/', { thermostats: [buildThermostat(), study], routes });
  act(() => offerStartingWeek(THERMOSTAT_ID));
  await advanceTime(0);
  await advanceTime(2000);
  return api;
}

test('saves the week of another room', async () => {
  const api = await openOffer();

  await pressControl('radio', 'Copy…');
  await pressControl('button', 'Use this week');

  expect(api.commands).toMatchObject([{ thermostatId: THERMOSTAT_ID, payload: STUDY_PROGRAM }]);
});

test('Not now keeps the default program', async () => {
  const api = await openOffer();

  await pressControl('radio', 'Bedroom');
  await pressControl('button', 'Not now');

  expect(api.commands).toEqual([]);
});

test('offers a retry and the other rooms when the weeks fail to load', async () => {
  await openOffer([defineFailingRoute('get', '/starting-weeks', 404, 'not_found')]);

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Copy…' })).toBeEnabled();
});
