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
