import { act, screen } from '@testing-library/react-native';

import {
  buildHome,
  buildId,
  buildThermostat,
  THERMOSTAT_ID,
} from '../../../dev/inMemoryApi/fixtures';
import { renderApp } from '../../../dev/testing/renderApp';
import { advanceTime } from '../../../dev/testing/testEnvironment';
import { pressControl } from '../../../dev/testing/userActions';

const STUDY_ID = buildId(10);
const ACTIVE_HOLIDAY = {
  startAt: '2027-01-08T08:00:00Z',
  endAt: '2027-01-17T17:00:00Z',
  action: 'antifreeze',
  antifreezeC: 7,
  status: 'active',
};
const LONGER_HOLIDAY = { ...ACTIVE_HOLIDAY, endAt: '2027-03-01T17:00:00Z' };

function renderHoliday(fields = {}, { otherThermostats = [], ...options } = {}) {
  return renderApp(`/thermostats/${THERMOSTAT_ID}/holiday`, {
    thermostats: [buildThermostat(fields), ...otherThermostats],
    ...options,
  });
}

function renderTwoRooms(livingFields, studyFields) {
  const study = buildThermostat({ id: STUDY_ID, name: 'Study', ...studyFields });
  return renderHoliday(livingFields, { otherThermostats: [study] });
}

async function renderEveryRoom(livingFields, studyFields) {
  const api = await renderTwoRooms(livingFields, studyFields);
  await pressControl('switch', 'Apply to every room');
  return api;
}

async function cancelHoliday() {
  await pressControl('button', 'Cancel holiday');
  await pressControl('button', 'Yes, cancel it');
}

const getStepper = () => screen.getByRole('adjustable', { name: 'Antifreeze temperature' });
const getSaveButton = () => screen.getByRole('button', { name: 'Save' });
const listCommandTargets = (api) => api.commands.map(({ thermostatId }) => thermostatId);

describe('saving', () => {
  test("the default is Antifreeze 7 from now until 18:00 in a week, in the home's zone", async () => {
    const api = await renderHoliday({}, { homes: [buildHome({ timeZone: 'America/Denver' })] });
    expect(screen.getByText(/Times are in Denver time/)).toBeOnTheScreen();
    await pressControl('button', 'Save');
    expect(api.commands[0].payload).toEqual({
      startAt: '2027-01-11T11:00:00.000Z',
      endAt: '2027-01-19T01:00:00.000Z',
      action: 'antifreeze',
      antifreezeC: 7,
    });
    expect(screen.getByText('Holiday saved')).toBeOnTheScreen();
  });

  test('an edited end replaces the saved one', async () => {
    const api = await renderHoliday({ holiday: ACTIVE_HOLIDAY });
    await pressControl('button', 'Ends, Sun 17 Jan, 18:00');
    await pressControl('button', 'Next day');
    await pressControl('button', 'Done');
    await pressControl('button', 'Save');
    expect(api.commands[0].payload.endAt).toBe('2027-01-18T17:00:00.000Z');
    expect(getSaveButton()).toBeDisabled();
  });

  test('an end in the past cannot be saved', async () => {
    await renderHoliday({ holiday: { ...ACTIVE_HOLIDAY, endAt: '2027-01-11T17:00:00Z' } });
    await pressControl('button', /^Ends/);
    await pressControl('button', 'Previous day');
    await pressControl('button', 'Done');
    expect(screen.getByRole('alert')).toHaveTextContent('The end must be in the future.');
    expect(getSaveButton()).toBeDisabled();
  });

  test('Off is sent only after a confirmation about frost protection', async () => {
    const api = await renderHoliday();
    await pressControl('radio', 'Off');
    await pressControl('button', 'Save');
    expect(api.commands).toEqual([]);
    await pressControl('button', 'Save without frost protection');
    expect(api.commands).toMatchObject([{ payload: { action: 'off' } }]);
  });

  test('a device whose minimum is above 10 is still sent a valid antifreeze setpoint', async () => {
    const api = await renderHoliday({ setpointRange: { minC: 18, maxC: 30, stepC: 1 } });
    expect(screen.getByText('The lowest this thermostat can hold')).toBeOnTheScreen();
    await pressControl('button', 'Save');
    expect(api.commands[0].payload.antifreezeC).toBe(7);
  });

  test('a holiday reported at a device minimum above 10 is resent with a valid setpoint', async () => {
    const api = await renderHoliday({
      setpointRange: { minC: 18, maxC: 30, stepC: 1 },
      holiday: { ...ACTIVE_HOLIDAY, antifreezeC: 18 },
    });
    await pressControl('button', /^Ends/);
    await pressControl('button', 'Next day');
    await pressControl('button', 'Done');
    await pressControl('button', 'Save');
    expect(api.commands[0].payload.antifreezeC).toBe(7);
  });

  test('a failed save keeps the draft', async () => {
    const api = await renderHoliday();
    api.dropAcks = true;
    await pressControl('button', 'Increase Antifreeze temperature');
    await pressControl('button', 'Save');
    expect(getSaveButton()).toBeBusy();
    await advanceTime(15_000);
    expect(screen.getByText('Change failed. Living did not respond.')).toBeOnTheScreen();
    expect(getStepper()).toHaveAccessibilityValue({ text: '7.5°' });
  });

  test.each([{ online: false }, { powered: false }])(
    'with %j Save says why it is disabled',
    async (fields) => {
      await renderHoliday(fields);
      expect(getSaveButton()).toBeDisabled();
      expect(getSaveButton().props.accessibilityHint).toMatch(/offline|Turn the thermostat on/);
    },
  );
});

describe('draft', () => {
  test('a live update keeps an edited draft', async () => {
    const api = await renderHoliday();
    await pressControl('button', 'Decrease Antifreeze temperature');
    await act(async () => api.updateThermostat(THERMOSTAT_ID, { holiday: ACTIVE_HOLIDAY }));
    expect(screen.getByText('Active')).toBeOnTheScreen();
    expect(getStepper()).toHaveAccessibilityValue({ text: '6.5°' });
  });

  test('an undone edit does not hide a live update', async () => {
    const api = await renderHoliday();
    await pressControl('radio', 'Off');
    await pressControl('radio', 'Antifreeze');
    await act(async () => api.updateThermostat(THERMOSTAT_ID, { holiday: ACTIVE_HOLIDAY }));
    expect(screen.getByRole('button', { name: 'Ends, Sun 17 Jan, 18:00' })).toBeOnTheScreen();
  });

  test('leaving with a draft needs a confirmation', async () => {
    await renderHoliday();
    await pressControl('radio', 'Off');
    await pressControl('button', 'Back');
    await pressControl('button', 'Discard changes');
    expect(screen.getByRole('heading', { name: 'Homes' })).toBeOnTheScreen();
  });

  test("the antifreeze setpoint stays within the device's range", async () => {
    await renderHoliday({ setpointRange: { minC: 8, maxC: 28, stepC: 1 } });
    expect(getStepper()).toHaveAccessibilityValue({ text: '8.0°' });
    expect(screen.getByText('8° to 10°')).toBeOnTheScreen();
  });
});

describe('summary', () => {
  test.each([
    [{}, '6 days to go'],
    [{ endAt: '2027-01-18T22:45:00Z' }, '7 days to go'],
    [{ endAt: '2027-01-17T23:00:00Z' }, '7 days to go'],
    [{ endAt: '2027-01-11T12:30:00Z' }, '1 h 30 min to go'],
    [{ status: 'scheduled', startAt: '2027-01-12T11:00:00Z' }, 'Starts in 1 day'],
    [{ status: 'cancelled' }, 'Going away?'],
  ])('a holiday with %j reads "%s"', async (fields, expectedTitle) => {
    await renderHoliday({ holiday: { ...ACTIVE_HOLIDAY, ...fields } });
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  test.each([
    [{ storedMode: 'permManual' }, 'Permanent'],
    [{ storedMode: 'tempManual', manualUntil: '2027-01-11T13:00:00Z' }, 'Auto'],
  ])('with %j the mode that resumes is %s', async (fields, expectedMode) => {
    await renderHoliday({ holiday: ACTIVE_HOLIDAY, ...fields });
    expect(
      screen.getByText(`${expectedMode} resumes on Sunday 17 January at 18:00.`),
    ).toBeOnTheScreen();
  });
});

describe('every room', () => {
  test.each([
    [{ online: false }, /Thermostat offline/],
    [{ powered: false }, /This thermostat is off/],
  ])('a room with %j is named with its reason', async (studyFields, expectedReason) => {
    await renderEveryRoom({}, studyFields);
    await pressControl('button', 'Save');
    const [livingResult, studyResult] = screen.getAllByRole('listitem');
    expect(livingResult).toHaveTextContent(/Holiday saved/);
    expect(studyResult).toHaveTextContent(expectedReason);
    expect(screen.getByText('The holiday was not confirmed for Study.')).toBeOnTheScreen();
  });

  test('Retry sends only to the room that failed', async () => {
    const api = await renderEveryRoom({}, { online: false });
    await pressControl('button', 'Save');
    await act(async () => api.updateThermostat(STUDY_ID, { online: true }));
    await pressControl('button', 'Retry 1 room');
    expect(listCommandTargets(api)).toEqual([THERMOSTAT_ID, STUDY_ID]);
  });

  test('a room whose holiday would be replaced is named', async () => {
    await renderEveryRoom({}, { holiday: ACTIVE_HOLIDAY });
    expect(screen.getByText('Replaces the holiday set for Study.')).toBeOnTheScreen();
  });

  test('cancelling reaches each room that has a holiday', async () => {
    const api = await renderEveryRoom({ holiday: ACTIVE_HOLIDAY }, { holiday: LONGER_HOLIDAY });
    await cancelHoliday();
    expect(listCommandTargets(api)).toEqual([THERMOSTAT_ID, STUDY_ID]);
    expect(await screen.findAllByRole('listitem', { name: /Holiday cancelled/ })).toHaveLength(2);
  });
});

describe('a holiday that Living and Study share', () => {
  function renderSharedHoliday(atticFields) {
    const otherThermostats = [
      buildThermostat({ id: STUDY_ID, name: 'Study', holiday: ACTIVE_HOLIDAY }),
      buildThermostat({ id: buildId(11), name: 'Attic', ...atticFields }),
    ];
    return renderHoliday({ holiday: ACTIVE_HOLIDAY }, { otherThermostats });
  }

  test.each([
    ['has it too', true, { holiday: ACTIVE_HOLIDAY }],
    ['has postponed it', true, { holiday: { ...ACTIVE_HOLIDAY, startAt: '2027-01-11T13:00:00Z' } }],
    ['is powered off', true, { powered: false }],
    ['has no holiday', false, {}],
    ['has another one', false, { holiday: LONGER_HOLIDAY }],
  ])('if Attic %s, the switch starts as %s', async (_description, checked, atticFields) => {
    await renderSharedHoliday(atticFields);
    expect(screen.getByRole('switch', { name: 'Apply to every room', checked })).toBeOnTheScreen();
  });

  test('is cancelled in both, and not in a room with another holiday', async () => {
    const api = await renderSharedHoliday({ holiday: LONGER_HOLIDAY });
    await cancelHoliday();
    expect(listCommandTargets(api)).toEqual([THERMOSTAT_ID, STUDY_ID]);
  });

  test('is cancelled only in Living once the switch is turned off', async () => {
    const api = await renderSharedHoliday({ holiday: ACTIVE_HOLIDAY });
    await pressControl('switch', 'Apply to every room');
    await cancelHoliday();
    expect(listCommandTargets(api)).toEqual([THERMOSTAT_ID]);
  });
});
