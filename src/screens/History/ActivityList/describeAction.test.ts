import { getFormatters } from '@/hooks/useFormatters';
import { translate } from '@/localization/translate';

import { NOW } from '../../../../dev/inMemoryApi/fixtures';
import { describeAction } from './describeAction';

const OUT = { actionKind: 'setback', startAt: NOW, endAt: '2027-01-11T22:00:00Z', setpointC: 16 };
const HOME_LATE = { ...OUT, reason: 'homeLate', startAt: '2027-01-11T16:00:00Z' };
const DAY_PROGRAM = { actionKind: 'dayProgram', startAt: '2027-01-11T23:00:00Z', weekday: 6 };

test.each([
  ['setback', OUT, 'Out: 16.0° until 23:00'],
  ['setback', HOME_LATE, 'Home late: 16.0° from 17:00 until 23:00'],
  ['dayProgram', DAY_PROGRAM, '12 Jan runs as Sunday'],
  ['overrideStarted', DAY_PROGRAM, '12 Jan runs as Sunday'],
  ['frostOnly', {}, 'Frost only'],
  ['endAction', OUT, 'Ended: Out'],
  ['endAction', HOME_LATE, 'Cancelled: Home late'],
])('describes %s with %j', (kind, details, expectedText) => {
  const entry = { kind, details, occurredAt: NOW };

  expect(describeAction(entry, getFormatters('Europe/Rome'), translate)).toBe(expectedText);
});
