import { act, fireEvent, screen } from '@testing-library/react-native';

import * as daySummary from '@/components/DaySummary/DaySummary';
import { setPreferences, usePreferenceStore } from '@/localization/usePreferenceStore';

import { buildId, buildThermostat, THERMOSTAT_ID } from '../../../dev/inMemoryApi/fixtures';
import { buildProgram } from '../../../dev/testing/programFixtures';
import { renderApp } from '../../../dev/testing/renderApp';
import { advanceTime } from '../../../dev/testing/testEnvironment';
import { firePanGesture, pressControl } from '../../../dev/testing/userActions';
import { changeScenarioCount } from './editing/scenarioCount';

const OTHER_PROGRAM = buildProgram({ '00:00': 15, '07:00': 22.5, '09:00': 16, '18:00': 21 });
const EDITED_BAND = 'Stage 2: 20.5° from 06:30 to 08:30';

function renderProgram(fields = {}, otherThermostats = []) {
  return renderApp(`/thermostats/${THERMOSTAT_ID}/program`, {
    thermostats: [buildThermostat(fields), ...otherThermostats],
  });
}

function getButton(name) {
  return screen.getByRole('button', { name });
}

async function raiseSecondBand() {
  await pressControl('button', /^Stage 2:/);
  await pressControl('button', 'Increase Temperature');
  await pressControl('button', 'Done');
}

async function editDuringPendingSave() {
  const api = await renderProgram();
  api.ackDelayMs = 8000;
  await raiseSecondBand();
  await pressControl('button', 'Save program');
  await raiseSecondBand();
  await advanceTime(8000);
}

/** Drags across a timeline that is 10 points wide per hour. */
async function dragTimeline(startHour, endHour) {
  fireEvent(screen.getByRole('img', { name: /^Timeline/ }), 'layout', {
    nativeEvent: { layout: { width: 240 } },
  });
  await advanceTime(0);
  await firePanGesture('timeline-pan', [{ x: startHour * 10 }, { x: endHour * 10 }]);
}

afterEach(() => act(() => usePreferenceStore.setState(usePreferenceStore.getInitialState(), true)));

describe('editing', () => {
  test('opens on the current day of the home', async () => {
    await renderProgram();

    expect(screen.getByRole('radio', { name: 'Monday' })).toBeChecked();
  });

  test('an edit changes only the selected day', async () => {
    await renderProgram();

    await raiseSecondBand();
    await pressControl('button', 'Edit Tuesday');

    expect(getButton('Stage 2: 20.0° from 06:30 to 08:30')).toBeOnTheScreen();
  });

  test.each([
    ['moves the nearest boundary', 17, 19.3, 'Stage 4: 20.0° from 19:15 to 24:00'],
    ['stops before the next boundary', 6.5, 12, 'Stage 2: 20.0° from 08:15 to 08:30'],
    ['ignores a touch far from a boundary', 13, 15, 'Stage 3: 18.0° from 08:30 to 17:00'],
  ])('a drag %s', async (_behaviour, startHour, endHour, expectedBand) => {
    await renderProgram();

    await dragTimeline(startHour, endHour);

    expect(getButton(expectedBand)).toBeOnTheScreen();
  });

  test('a drag re-renders no other day', async () => {
    const renderSummary = jest.spyOn(daySummary, 'DaySummary');
    await renderProgram();
    expect(renderSummary).toHaveBeenCalled();
    renderSummary.mockClear();

    await dragTimeline(17, 19);

    expect(getButton(/from 19:00/)).toBeOnTheScreen();
    expect(renderSummary).not.toHaveBeenCalled();
  });

  test('switching to 6 scenarios adds two bands without a confirmation', async () => {
    await renderProgram();

    await pressControl('radio', '6 scenarios');

    expect(getButton('Stage 6: 20.0° from 19:00 to 24:00')).toBeOnTheScreen();
  });

  test('declining the switch to 4 scenarios keeps all six bands', async () => {
    await renderProgram(changeScenarioCount(OTHER_PROGRAM, 6));

    await pressControl('radio', '4 scenarios');
    await pressControl('button', 'Cancel');

    expect(screen.getAllByRole('button', { name: /^Stage/ })).toHaveLength(6);
  });

  test.each([
    ['Weekdays', [0, 1, 2, 3, 4]],
    ['Weekend', [0, 5, 6]],
    ['All days', [0, 1, 2, 3, 4, 5, 6]],
  ])('copies a day to %s', async (group, expectedWeekdays) => {
    const api = await renderProgram();
    await raiseSecondBand();

    await pressControl('button', 'Copy Monday');
    await pressControl('radio', group);
    await pressControl('button', /^Overwrite/);
    await pressControl('button', 'Save program');

    const editedDays = api.thermostats[0].days.filter(({ bands }) => bands[1].setpointC === 20.5);
    expect(editedDays.map(({ weekday }) => weekday)).toEqual(expectedWeekdays);
  });

  test('copies a day to the other weekdays and saves in five taps from the detail', async () => {
    const days = buildThermostat().days.with(2, OTHER_PROGRAM.days[2]);
    const api = await renderApp(`/thermostats/${THERMOSTAT_ID}`, {
      thermostats: [buildThermostat({ days })],
    });

    await pressControl('button', 'Weekly program');
    await pressControl('radio', 'Wednesday');
    await pressControl('button', 'Copy Wednesday');
    await pressControl('button', 'Overwrite 4 days');
    await pressControl('button', 'Save program');

    expect(api.thermostats[0].days).toEqual([...OTHER_PROGRAM.days.slice(0, 5), ...days.slice(5)]);
  });

  test('loads the program of another thermostat, within the range of this one', async () => {
    await renderProgram({ setpointRange: { minC: 7, maxC: 22, stepC: 1 } }, [
      buildThermostat({ id: buildId(10), name: 'Bedroom', ...OTHER_PROGRAM }),
    ]);

    await pressControl('button', 'Load from another thermostat');
    await pressControl('radio', /^Bedroom/);

    expect(getButton('Stage 2: 22.0° from 07:00 to 09:00')).toBeOnTheScreen();
  });

  test('the sheet of a band that a live update removes stays closed', async () => {
    const api = await renderProgram(changeScenarioCount(OTHER_PROGRAM, 6));
    await pressControl('button', /^Stage 6:/);

    act(() => api.updateThermostat(THERMOSTAT_ID, OTHER_PROGRAM));
    await advanceTime(1000);
    await pressControl('radio', '6 scenarios');

    expect(screen.queryByText(/^Monday, stage/)).toBeNull();
  });

  test.each([{ online: false }, { powered: false }])('is disabled with %o', async (fields) => {
    await renderProgram(fields);

    expect(getButton(/^Stage 2:/)).toBeDisabled();
    expect(getButton(/^Copy/)).toBeDisabled();
  });
});

describe('a week whose Saturday has its fourth band at 23:30, viewed on Monday', () => {
  const { days } = buildProgram({ '00:00': 17, '06:30': 18, '17:00': 21, '23:30': 16 });
  const fields = { days: buildThermostat().days.with(5, days[5]) };

  test('is the same after 4, 6 and 4 scenarios', async () => {
    await renderProgram(fields);

    await pressControl('radio', '6 scenarios');
    await pressControl('radio', '4 scenarios');

    expect(screen.getByText('The thermostat has this program')).toBeOnTheScreen();
  });

  test('names Saturday in the confirmation if there was an edit in between', async () => {
    await renderProgram(fields);
    await pressControl('radio', '6 scenarios');
    await raiseSecondBand();

    await pressControl('radio', '4 scenarios');

    expect(screen.getByRole('listitem')).toHaveTextContent(/^SaturdayStays at 18.0° from 17:00/);
  });
});

describe('after switching from 6 to 4 scenarios and back', () => {
  beforeEach(async () => {
    const setpoints = {
      '00:00': 16,
      '06:30': 21,
      '08:30': 17,
      '12:00': 20,
      '17:00': 21,
      '22:30': 16,
    };
    await renderProgram(buildProgram(setpoints));
    await pressControl('radio', '4 scenarios');
    await pressControl('button', 'Keep the first four');
    await pressControl('radio', '6 scenarios');
  });

  test('all six bands are restored', () => {
    expect(getButton('Stage 6: 16.0° from 22:30 to 24:00')).toBeOnTheScreen();
  });

  test('a second switch to 4 asks again', async () => {
    await pressControl('radio', '4 scenarios');

    expect(getButton('Keep the first four')).toBeOnTheScreen();
  });
});

test('copying a draft to another room saves both rooms in one request', async () => {
  const api = await renderProgram({}, [buildThermostat({ id: buildId(10), name: 'Bedroom' })]);
  await raiseSecondBand();

  await pressControl('button', 'Copy to other rooms');
  await pressControl('checkbox', /^Bedroom/);
  await pressControl('button', 'Copy to 1 room');

  expect(api.thermostats.map(({ days }) => days[0].bands[1].setpointC)).toEqual([20.5, 20.5]);
  expect(api.requests.filter(({ path }) => /commands$|program$/.test(path))).toHaveLength(1);
});

describe('draft', () => {
  test('is not sent before Save', async () => {
    const api = await renderProgram();

    await raiseSecondBand();

    expect(screen.getByText('You have unsaved changes')).toBeOnTheScreen();
    expect(api.commands).toEqual([]);
  });

  test('is pending until the thermostat confirms it', async () => {
    const api = await renderProgram();
    api.ackDelayMs = 3000;
    await raiseSecondBand();

    await pressControl('button', 'Save program');
    expect(getButton('Save program')).toBeBusy();

    await advanceTime(3000);
    expect(screen.getByText(/^Saved and confirmed/)).toBeOnTheScreen();
  });

  test('survives a failed save', async () => {
    const api = await renderProgram();
    api.dropAcks = true;
    await raiseSecondBand();

    await pressControl('button', 'Save program');
    await advanceTime(15_000);

    expect(screen.getByText(/Your changes are still here/)).toBeOnTheScreen();
    expect(getButton(EDITED_BAND)).toBeOnTheScreen();
  });

  test('returns after a save that failed when the screen was closed', async () => {
    const api = await renderApp(`/thermostats/${THERMOSTAT_ID}`);
    api.dropAcks = true;
    await pressControl('button', /^Weekly program/);
    await raiseSecondBand();
    await pressControl('button', 'Save program');
    await pressControl('button', 'Back');
    await advanceTime(15_000);
    await pressControl('button', /^Weekly program/);
    expect(getButton(EDITED_BAND)).toBeOnTheScreen();
  });

  test('saving again removes the Retry that would send the older program', async () => {
    const api = await renderProgram();
    api.dropAcks = true;
    await raiseSecondBand();
    await pressControl('button', 'Save program');
    await advanceTime(15_000);
    expect(getButton('Retry')).toBeOnTheScreen();

    await raiseSecondBand();
    await pressControl('button', 'Save program');

    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  test('keeps an edit made during a pending save', async () => {
    await editDuringPendingSave();

    expect(getButton(/^Stage 2: 21.0°/)).toBeOnTheScreen();
    expect(screen.getByText('You have unsaved changes')).toBeOnTheScreen();
  });

  test("does not report the user's own earlier save as a conflict", async () => {
    await editDuringPendingSave();

    await pressControl('button', 'Save program');

    expect(screen.queryByText(/^Someone changed this program/)).toBeNull();
  });

  test('survives a live update of the program, with a warning', async () => {
    const api = await renderProgram();
    await raiseSecondBand();

    act(() => api.updateThermostat(THERMOSTAT_ID, OTHER_PROGRAM));

    expect(getButton(EDITED_BAND)).toBeOnTheScreen();
    expect(screen.getByText(/^Someone changed this program/)).toBeOnTheScreen();
  });

  test('ends when the edits are undone, so that live updates show again', async () => {
    const api = await renderProgram();
    await dragTimeline(17, 19);
    await dragTimeline(19, 17);

    act(() => api.updateThermostat(THERMOSTAT_ID, OTHER_PROGRAM));

    expect(getButton('Stage 2: 22.5° from 07:00 to 09:00')).toBeOnTheScreen();
  });

  test('keeps 22.5 °C through a save in Fahrenheit', async () => {
    const api = await renderProgram(OTHER_PROGRAM);
    act(() => setPreferences({ temperatureScale: 'fahrenheit' }));

    await pressControl('radio', '6 scenarios');
    await pressControl('button', 'Save program');

    expect(getButton(/^Stage 2: 72.5°/)).toBeOnTheScreen();
    expect(api.commands[0].payload.days[0].bands[1].setpointC).toBe(22.5);
  });

  test.each([
    ['Keep editing', EDITED_BAND],
    ['Discard changes', 'Extend stage'],
  ])('asks before leaving, and follows "%s"', async (answer, expectedButton) => {
    await renderApp(`/thermostats/${THERMOSTAT_ID}`);
    await pressControl('button', 'Weekly program');
    await raiseSecondBand();

    await pressControl('button', 'Back');
    await pressControl('button', answer);

    expect(getButton(expectedButton)).toBeOnTheScreen();
  });

  test('is not offered for discarding once it has been sent', async () => {
    const api = await renderApp(`/thermostats/${THERMOSTAT_ID}`);
    api.ackDelayMs = 8000;
    await pressControl('button', 'Weekly program');
    await raiseSecondBand();
    await pressControl('button', 'Save program');

    await pressControl('button', 'Back');

    expect(getButton('Extend stage')).toBeOnTheScreen();
  });
});
