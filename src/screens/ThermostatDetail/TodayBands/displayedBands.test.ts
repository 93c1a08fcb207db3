import { buildThermostat } from '../../../../dev/inMemoryApi/fixtures';
import { listDisplayedBands } from './displayedBands';

test.each([
  ['in Auto', {}, ['inactive', 'inactive', 'current', 'upcoming']],
  ['in Permanent Manual', { mode: 'permManual' }, Array(4).fill('inactive')],
  ['with the power off', { powered: false }, Array(4).fill('inactive')],
  [
    'when Temporary Manual ends within the current band',
    { mode: 'tempManual', manualUntil: '2027-01-11T13:00:00Z' },
    ['inactive', 'inactive', 'upcoming', 'upcoming'],
  ],
  [
    'when the last band of yesterday is extended past midnight',
    {
      asOf: '2027-01-10T23:30:00Z',
      currentBand: {
        index: 3,
        setpointC: 20,
        startsAt: '2027-01-10T16:00:00Z',
        endsAt: '2027-01-11T01:00:00Z',
      },
    },
    Array(4).fill('upcoming'),
  ],
])('assigns the phases %s', (_description, fields, expectedPhases) => {
  expect(listDisplayedBands(buildThermostat(fields)).map(({ phase }) => phase)).toEqual(
    expectedPhases,
  );
});

test('an extension delays the start of the next band', () => {
  const endsAt = '2027-01-11T17:00:00Z';
  const thermostat = buildThermostat({ currentBand: { ...buildThermostat().currentBand, endsAt } });

  expect(listDisplayedBands(thermostat)[3].startsAt).toBe(endsAt);
});

test('a scheduled setback delays the start of the band that it covers', () => {
  const manualUntil = '2027-01-11T20:00:00Z';
  const thermostat = buildThermostat({ manualFrom: '2027-01-11T16:00:00Z', manualUntil });

  expect(listDisplayedBands(thermostat)[3].startsAt).toBe(manualUntil);
});

test('a band within a scheduled holiday is inactive', () => {
  const holiday = {
    status: 'scheduled',
    startAt: '2027-01-11T14:00:00Z',
    endAt: '2027-01-18T14:00:00Z',
  };

  expect(listDisplayedBands(buildThermostat({ holiday }))[3].phase).toBe('inactive');
});

describe('with bands of 18 °C now and 20 °C from 17:00', () => {
  const TEMPORARY = { mode: 'tempManual', manualUntil: '2027-01-11T23:00:00Z' };
  const RUNNING = { ...TEMPORARY, manualReason: 'homeLate' };
  const SCHEDULED = { ...RUNNING, mode: 'auto', manualFrom: '2027-01-11T16:00:00Z' };

  test.each([
    ['a running setback at 16', { ...RUNNING, manualSetpointC: 16 }, ['inactive', 'inactive']],
    ['a running setback at 19', { ...RUNNING, manualSetpointC: 19 }, ['current', 'inactive']],
    ['a running setback at 21', { ...RUNNING, manualSetpointC: 21 }, ['current', 'upcoming']],
    ['a scheduled setback at 19', { ...SCHEDULED, manualSetpointC: 19 }, ['current', 'inactive']],
    ['a scheduled setback at 21', { ...SCHEDULED, manualSetpointC: 21 }, ['current', 'upcoming']],
    ['geo-away at 19', { mode: 'geoAway', ecoSetpointC: 19 }, ['current', 'inactive']],
  ])('only a cooler band applies during %s', (_description, fields, expectedPhases) => {
    const bands = listDisplayedBands(buildThermostat(fields)).slice(2);

    expect(bands.map(({ phase }) => phase)).toEqual(expectedPhases);
  });

  test('Temporary Manual without a reason overrides a cooler band', () => {
    const thermostat = buildThermostat({ ...TEMPORARY, manualSetpointC: 21 });

    expect(listDisplayedBands(thermostat)[3].phase).toBe('inactive');
  });
});
