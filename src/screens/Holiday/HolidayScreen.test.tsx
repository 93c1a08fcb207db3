import { act, screen } from '@testing-library/react-native';

import {
  ACTION_ID,
  buildAction,
  buildHoliday,
  buildHome,
  buildId,
  buildThermostat,
  HOME_ID,
  THERMOSTAT_ID,
} from '../../../dev/inMemoryApi/fixtures';
import { renderApp } from '../../../dev/testing/renderApp';
import { advanceTime } from '../../../dev/testing/testEnvironment';
import { pressControl } from '../../../dev/testing/userActions';

const STUDY_ID = buildId(10);
const ACTIVE_HOLIDAY = buildHoliday({
  startAt: '2027-01-08T08:00:00Z',
  endAt: '2027-01-17T17:00:00Z',
});

function buildHolidayFields(id = ACTION_ID) {
  const { startAt, endAt } = ACTIVE_HOLIDAY;
  return {
    holiday: { ...ACTIVE_HOLIDAY, id },
    actions: [
      buildAction({
        id,
        kind: 'holiday',
        startAt,
        endAt,
        setpointC: 7,
        holidayAction: 'antifreeze',
      }),
    ],
  };
}

function renderHoliday(fields = {}, { otherThermostats = [], ...options } = {}) {
  return renderApp(`/thermostats/${THERMOSTAT_ID}/holiday`, {
    thermostats: [buildThermostat(fields), ...otherThermostats],
    ...options,
  });
}

async function cancelHoliday() {
  await pressControl('button', 'Cancel holiday');
  await pressControl('button', 'Yes, cancel it');
}

const getStepper = () => screen.getByRole('adjustable', { name: 'Antifreeze temperature' });
const getSaveButton = () => screen.getByRole('button', { name: 'Save' });
const listCommandTargets = (api) => api.commands.map(({ thermostatId }) => thermostatId);

describe('saving', () => {
  test('a room names the boost that goes on heating during the holiday', async () => {
    const interval = { startAt: '2027-01-11T08:00:00Z', endAt: '2027-01-14T17:00:00Z' };
    const actions = [buildAction({ kind: 'boost', reason: 'keepWarm', ...interval })];

    await renderHoliday({ actions });

    expect(screen.getByText(/^Antifreeze 7° · Keep warm until/)).toBeOnTheScreen();
  });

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
    const api = await renderHoliday(buildHolidayFields());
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
      ...buildHolidayFields(),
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
    expect(screen.getByRole('tab', { name: 'Homes' })).toBeOnTheScreen();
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

describe('several rooms', () => {
  const getRequestBody = (api) =>
    api.requests.findLast(({ path }) => path.endsWith('/commands')).body;

  function renderRooms(studyFields, url = `/thermostats/${THERMOSTAT_ID}/holiday`) {
    return renderApp(url, {
      thermostats: [
        buildThermostat(buildHolidayFields()),
        buildThermostat({ id: STUDY_ID, name: 'Study', ...studyFields }),
      ],
    });
  }

  test('an edit goes by the id to every room that has the holiday', async () => {
    const api = await renderRooms(buildHolidayFields());
    await pressControl('button', 'Increase Antifreeze temperature');
    await pressControl('button', 'Save');
    expect(getRequestBody(api).payload.actionId).toBe(ACTION_ID);
    expect(getRequestBody(api).thermostatIds).toBeUndefined();
  });

  test('an edit for some of its rooms gives them a separate holiday', async () => {
    const api = await renderRooms(buildHolidayFields());
    await pressControl('checkbox', /^Study/);
    await pressControl('button', 'Increase Antifreeze temperature');
    await pressControl('button', 'Save');
    expect(getRequestBody(api).payload.actionId).toBeUndefined();
    expect(listCommandTargets(api)).toEqual([THERMOSTAT_ID]);
  });

  test('a room that missed the holiday can join it', async () => {
    const api = await renderRooms({});
    await pressControl('checkbox', /^Study/);
    await pressControl('button', 'Save');
    expect(getRequestBody(api)).toMatchObject({
      thermostatIds: [THERMOSTAT_ID, STUDY_ID],
      payload: { actionId: ACTION_ID },
    });
  });

  test('a room with another holiday on the same dates is not selected', async () => {
    await renderRooms(buildHolidayFields(buildId(20)));
    expect(screen.getByRole('checkbox', { name: 'Study, Keeps its holiday' })).not.toBeChecked();
  });

  test("a holiday for the home asks before it replaces a room's", async () => {
    const api = await renderRooms({}, `/homes/${HOME_ID}/holiday`);
    await pressControl('button', 'Save');
    expect(screen.getByText('This replaces “Holiday until 17 Jan” in Living.')).toBeOnTheScreen();
    await pressControl('button', 'Replace holiday');
    expect(listCommandTargets(api)).toEqual([THERMOSTAT_ID, STUDY_ID]);
  });

  test('a second trip during the first asks before the heating comes on', async () => {
    const api = await renderRooms(buildHolidayFields());
    await pressControl('button', /^Starts/);
    await pressControl('button', 'Two steps forward, day');
    await pressControl('button', 'Two steps forward, day');
    await pressControl('button', 'Done');
    await pressControl('button', 'Save');
    expect(screen.getByText(/The heating in Living and Study comes back on now/)).toBeOnTheScreen();
    expect(api.commands).toEqual([]);
  });

  test('Cancel holiday ends it by its id', async () => {
    const api = await renderRooms(buildHolidayFields());
    await cancelHoliday();
    expect(getRequestBody(api)).toEqual({
      id: expect.any(String),
      kind: 'endAction',
      payload: { actionIds: [ACTION_ID] },
    });
  });
});
