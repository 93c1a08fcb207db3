import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { setPreferences, usePreferenceStore } from '@/localization/usePreferenceStore';

import { buildHome, THERMOSTAT_ID } from '../../../dev/inMemoryApi/fixtures';
import { buildHistory } from '../../../dev/inMemoryApi/historyRoutes';
import { RouteError } from '../../../dev/inMemoryApi/route';
import { pressAndSettle, renderHistory, settleQueries } from '../../../dev/testing/renderHistory';
import { advanceTime, setNetworkConnected } from '../../../dev/testing/testEnvironment';

const NO_TOTALS = { heatingSeconds: null, averageC: null, minC: null, maxC: null };

const getChart = () => screen.getByRole('adjustable');

function stepChart(actionName: 'increment' | 'decrement') {
  fireEvent(getChart(), 'accessibilityAction', { nativeEvent: { actionName } });
}

function failRequest(): never {
  throw new RouteError(500, 'internal_error');
}

afterEach(() => act(() => usePreferenceStore.setState(usePreferenceStore.getInitialState(), true)));

describe('charts', () => {
  test('the day chart starts on the latest reading', async () => {
    await renderHistory();

    expect(getChart()).toHaveAccessibilityValue({
      text: '11:55, Measured: 19.6°, Target: 21.0°, Heating: 2 min',
    });
  });

  test('a drag to a time with no report reads as no data', async () => {
    await renderHistory();

    act(() =>
      fireGestureHandler(getByGestureTestId('chart-pan'), [{ x: 99 }, { x: 50 }, { x: 0 }]),
    );

    expect(getChart()).toHaveAccessibilityValue({ text: /^00:00, Measured: No data/ });
  });

  test('a screen reader steps through the day by half hours', async () => {
    await renderHistory();

    stepChart('decrement');

    expect(getChart()).toHaveAccessibilityValue({ text: /^11:25/ });
  });

  test.each([
    ['2026-10-24T23:55:00Z', /^01:55,/],
    ['2026-10-25T00:00:00Z', /^02:00 CEST,/],
    ['2026-10-25T01:00:00Z', /^02:00 CET,/],
    ['2026-10-25T01:55:00Z', /^02:55 CET,/],
    ['2026-10-25T02:00:00Z', /^03:00,/],
  ])('on a 25-hour day the cursor at %s reads %s', async (startsAt, expectedText) => {
    const segments = [{ startsAt, measuredC: [19], setpointC: [17], heatingSeconds: [0] }];
    await renderHistory({
      history: { startsAt: '2026-10-24T22:00:00Z', endsAt: '2026-10-25T23:00:00Z', segments },
    });

    expect(getChart()).toHaveAccessibilityValue({ text: expectedText });
  });

  test('times are in the zone of the home', async () => {
    await renderHistory({ homes: [buildHome({ timeZone: 'Europe/London' })] });

    expect(getChart()).toHaveAccessibilityValue({ text: /^10:55/ });
    expect(screen.getByText('Times are in London time')).toBeOnTheScreen();
  });

  test.each([
    [{ temperatureScale: 'fahrenheit' }, /Measured: 67\.3°, Target: 69\.8°/, '70°'],
    [{ hourCycle: 12 }, /^11:55\sam/i, /^6\spm$/i],
  ] as const)('the readout and the axis follow %j', async (preferences, readout, axisLabel) => {
    await renderHistory();

    act(() => setPreferences(preferences));

    expect(getChart()).toHaveAccessibilityValue({ text: readout });
    expect(screen.getByText(axisLabel, { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('a bar reads as its temperature range and heating time', async () => {
    await renderHistory();

    await pressAndSettle('radio', 'Week');

    expect(getChart()).toHaveAccessibilityValue({
      text: '11 Jan, Temperature: 19.0° to 19.6°, Heating: 7 min',
    });
  });

  test('a bar opens its day', async () => {
    const { totals } = buildHistory();
    await renderHistory({ history: { summaries: [{ startDate: '2027-01-05', totals }] } });
    await pressAndSettle('radio', 'Month');

    await pressAndSettle('button', 'Open 5 Jan');

    expect(screen.getByRole('heading', { name: 'Tuesday 5 January' })).toBeOnTheScreen();
  });
});

describe('periods', () => {
  test.each([
    ['Day', 'Previous day', '2027-01-10', '2027-01-10', 'fiveMinutes', 'Sunday 10 January'],
    ['Week', 'Previous week', '2027-01-04', '2027-01-10', 'day', '4 Jan – 10 Jan'],
    ['Month', 'Previous month', '2026-12-01', '2026-12-31', 'day', 'December 2026'],
    ['Year', 'Previous year', '2026-01-01', '2026-12-31', 'month', '2026'],
  ])('%s: %s requests %s to %s', async (unit, button, startDate, endDate, resolution, title) => {
    const { getHistory } = await renderHistory({ history: { summaries: [], segments: [] } });
    await pressAndSettle('radio', unit);

    await pressAndSettle('button', button);

    expect(getHistory).toHaveBeenLastCalledWith({ startDate, endDate, resolution });
    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  });

  test.each(['Previous day', 'Next day'])('%s is disabled on the day of pairing', async (name) => {
    await renderHistory({ history: { firstDate: '2027-01-11' } });

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  test('today is the date in the zone of the home', async () => {
    await renderHistory({ homes: [buildHome({ timeZone: 'Pacific/Kiritimati' })] });

    expect(screen.getByRole('heading', { name: 'Tuesday 12 January' })).toBeOnTheScreen();
  });
});

describe('totals', () => {
  test.each([
    [{ heatingChangeSeconds: null }, '7 min'],
    [{ heatingChangeSeconds: -1800 }, '7 min, 30 min less, vs. this time yesterday'],
    [{ heatingChangeSeconds: 59 }, '7 min, No change, vs. this time yesterday'],
    [
      { heatingChangeSeconds: 60, asOf: '2027-01-11T23:00:00Z' },
      '7 min, 1 min more, vs. the day before',
    ],
    [{ totals: { ...NO_TOTALS, heatingSeconds: 0 } }, '0 min'],
    [{ totals: { ...NO_TOTALS, heatingSeconds: 5 } }, '1 min'],
    [{ totals: { ...NO_TOTALS, heatingSeconds: 433_000 } }, '120 h'],
    [{ totals: NO_TOTALS }, 'No data, The thermostat has not reported when it heats.'],
  ])('%j reads as "%s"', async (history, expected) => {
    await renderHistory({ history });

    expect(screen.getByLabelText(`Heating time: ${expected}`)).toBeOnTheScreen();
  });
});

describe('updates', () => {
  const laterHistory = buildHistory({ totals: { ...NO_TOTALS, heatingSeconds: 480 } });

  test('a report from the thermostat updates the totals', async () => {
    const { api, getHistory } = await renderHistory();
    getHistory.mockReturnValue(laterHistory);

    act(() => void api.updateThermostat(THERMOSTAT_ID, { measuredC: 19.7 }));
    await settleQueries();

    expect(screen.getByLabelText('Heating time: 8 min')).toBeOnTheScreen();
  });

  test('a report that arrives during a request is fetched after it', async () => {
    const { api, getHistory } = await renderHistory();
    api.responseDelayMs = 400;
    act(() => void api.updateThermostat(THERMOSTAT_ID, { measuredC: 19.7 }));
    await advanceTime(200);
    getHistory.mockReturnValue(laterHistory);

    act(() => void api.updateThermostat(THERMOSTAT_ID, { measuredC: 19.8 }));
    await settleQueries();

    expect(screen.getByLabelText('Heating time: 8 min')).toBeOnTheScreen();
  });

  test('the totals update each minute with no live event', async () => {
    const { getHistory } = await renderHistory();
    getHistory.mockReturnValue(laterHistory);

    await advanceTime(60_000);

    expect(screen.getByLabelText('Heating time: 8 min')).toBeOnTheScreen();
  });

  test('the screen moves to the new day at midnight', async () => {
    await renderHistory();

    jest.setSystemTime(new Date('2027-01-11T23:59:30+01:00'));
    await advanceTime(60_000);

    expect(screen.getByRole('heading', { name: 'Tuesday 12 January' })).toBeOnTheScreen();
  });
});

describe('states', () => {
  test.each([
    [{ segments: [], summaries: [], totals: NO_TOTALS }, 'No readings in this period'],
    [{ segments: [] }, 'Only this day’s totals remain'],
  ])('a day with no chart says why (%#)', async (history, expected) => {
    await renderHistory({ history });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('a period that failed to load can be retried', async () => {
    const { getHistory } = await renderHistory();
    getHistory.mockImplementationOnce(failRequest).mockImplementationOnce(failRequest);
    await pressAndSettle('button', 'Previous day');
    expect(screen.getByText('Could not load the history')).toBeOnTheScreen();

    await pressAndSettle('button', 'Try again');

    expect(getChart()).toBeOnTheScreen();
  });

  test('a failed update keeps the chart and says how old it is', async () => {
    const { getHistory } = await renderHistory();
    getHistory.mockImplementation(failRequest);

    await advanceTime(62_000);

    expect(screen.getByText(/It is shown as of 12:00/)).toBeOnTheScreen();
    expect(getChart()).toBeOnTheScreen();
  });

  test('a period requested with no connection loads when the connection returns', async () => {
    const { api } = await renderHistory();
    await setNetworkConnected(api, false);
    await pressAndSettle('button', 'Previous day');
    expect(screen.queryByRole('adjustable')).toBeNull();

    await setNetworkConnected(api, true);
    await settleQueries();

    expect(getChart()).toBeOnTheScreen();
  });
});
