import type { ActivityDetails, ActivityEntry } from '@/api/generated';
import { getFormatters } from '@/hooks/useFormatters';
import { translate } from '@/localization/translate';

import { ACCOUNT_ID, buildId } from '../../../../dev/inMemoryApi/fixtures';
import { buildActivityEntry } from '../../../../dev/inMemoryApi/historyRoutes';
import { describeChange, describeSource } from './describeActivity';

const member = { id: buildId(10), email: 'marco@example.com', displayName: 'Marco' };

test.each<[ActivityEntry['kind'], ActivityDetails, string]>([
  ['setpoint', { setpointC: 21.5 }, 'Target set to 21.5°'],
  ['dialTurned', { setpointC: 23 }, 'Dial turned to 23.0°'],
  ['eco', { ecoSetpointC: 15 }, 'Eco temperature set to 15.0°'],
  ['mode', { mode: 'auto', setpointC: null }, 'Switched to Auto'],
  ['mode', { mode: 'permManual', setpointC: 21 }, 'Switched to Permanent: 21.0°'],
  [
    'mode',
    {
      mode: 'tempManual',
      manualReason: 'homeLate',
      setpointC: 16,
      manualUntil: '2027-01-11T20:00:00Z',
    },
    'Home late: 16.0° until 21:00',
  ],
  ['power', { powered: false }, 'Turned off'],
  ['extend', { minutes: 90 }, 'Stage extended by 1 h 30 min'],
  ['offset', { offsetC: -1.5 }, 'Correction set to −1.5°'],
  [
    'holiday',
    { startAt: '2027-01-12T08:00:00Z', endAt: '2027-01-17T23:30:00Z' },
    'Holiday set for 12 Jan – 18 Jan',
  ],
  [
    'holiday',
    { startAt: '2027-01-12T08:00:00Z', endAt: '2027-01-17T08:00:00Z', action: 'off' },
    'Holiday set for 12 Jan – 17 Jan (heating off)',
  ],
  ['holidayStarted', { action: 'antifreeze', antifreezeC: 7 }, 'Holiday started (Antifreeze 7.0°)'],
  ['renamed', { name: 'Den', previousName: 'Living' }, 'Renamed from “Living” to “Den”'],
  ['holidayEnded', {}, 'Holiday ended'],
])('%s with %j is described as "%s"', (kind, details, expected) => {
  const entry = buildActivityEntry({ kind, details });

  expect(describeChange(entry, getFormatters('Europe/Rome'), translate)).toBe(expected);
});

test.each<[string, Partial<ActivityEntry>]>([
  ['You', {}],
  ['Marco', { kind: 'geoAwayEnded', author: member }],
  ['marco@example.com', { author: { ...member, displayName: '' } }],
  ['Former member', { author: null }],
  ['On the thermostat', { kind: 'dialTurned', author: null }],
  ['Geolocation', { kind: 'geoAwayEnded', author: null }],
  ['As scheduled', { kind: 'holidayStarted', author: null }],
])('the source is named "%s"', (expected, fields) => {
  expect(describeSource(buildActivityEntry(fields), ACCOUNT_ID, translate)).toBe(expected);
});
