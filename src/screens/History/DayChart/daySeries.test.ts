import type { HistorySegment } from '@/api/generated';

import { buildHistory } from '../../../../dev/inMemoryApi/historyRoutes';
import { buildDayPoints, listDaySlots, listHourMarks, type DayPoint } from './daySeries';

const IDENTITY_AXIS = { min: 0, max: 1, labels: [] };

function buildSegment(minute: string, fields: Partial<HistorySegment> = {}): HistorySegment {
  const startsAt = `2027-01-10T23:${minute}:00Z`;
  return { startsAt, measuredC: [19], setpointC: [20], heatingSeconds: [0], ...fields };
}

/** Returns each unbroken run of one series as "x:value" pairs. */
function listRuns(series: keyof DayPoint, ...segments: HistorySegment[]): string[] {
  return buildDayPoints(listDaySlots(buildHistory({ segments })), IDENTITY_AXIS)
    .map((point) => (point[series] === null ? '|' : `${point.x}:${point[series]}`))
    .join(' ')
    .split('|')
    .map((run) => run.trim())
    .filter(Boolean);
}

const threeSlots = buildSegment('00', {
  measuredC: [18, 19, 21],
  setpointC: [17, 21, null],
  heatingSeconds: [0, 40, 0],
});

test('the setpoint steps vertically and stops while the heating is off', () => {
  expect(listRuns('setpoint', threeSlots)).toEqual(['0:17 1:17 1:21 2:21']);
});

test('the measured line is continuous within a segment', () => {
  expect(listRuns('measured', threeSlots)).toEqual(['0:18 1:18.5 1:18.5 2:20 2:20 3:21']);
});

test('only slots with heating time are shaded', () => {
  expect(listRuns('heating', threeSlots)).toEqual(['1:1 2:1']);
});

test.each(['05', '30'])('no line crosses an offline period that ends at minute %s', (minute) => {
  expect(listRuns('measured', buildSegment('00'), buildSegment(minute))).toHaveLength(2);
});

test('only the time between two segments is marked as offline', () => {
  expect(listRuns('offline', buildSegment('10'), buildSegment('20'))).toEqual(['3:1 4:1']);
});

test.each([
  [23, 'Europe/Rome', '2027-03-27T23:00:00Z', '2027-03-28T22:00:00Z', [0, 5, 11, 17]],
  [25, 'Europe/Rome', '2027-10-30T22:00:00Z', '2027-10-31T23:00:00Z', [0, 7, 13, 19]],
  // The Azores skip and repeat the hour that starts at midnight.
  [23, 'Atlantic/Azores', '2027-03-28T01:00:00Z', '2027-03-29T00:00:00Z', [0, 5, 11, 17]],
  [25, 'Atlantic/Azores', '2027-10-31T00:00:00Z', '2027-11-01T01:00:00Z', [0, 7, 13, 19]],
])(
  'a %i-hour day in %s is labelled by wall clock',
  (hourCount, timeZone, startsAt, endsAt, elapsedHours) => {
    const history = buildHistory({ startsAt, endsAt, segments: [] });

    const marks = listHourMarks(history, timeZone);

    expect(listDaySlots(history)).toHaveLength(hourCount * 12);
    expect(marks.map(({ slotIndex }) => slotIndex / 12)).toEqual(elapsedHours);
  },
);
