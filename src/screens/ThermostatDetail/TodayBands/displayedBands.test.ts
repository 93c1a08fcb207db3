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
      currentBand: { index: 3, setpointC: 20, endsAt: '2027-01-11T01:00:00Z' },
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
  const thermostat = buildThermostat({ currentBand: { index: 2, setpointC: 18, endsAt } });

  expect(listDisplayedBands(thermostat)[3].startsAt).toBe(endsAt);
});
