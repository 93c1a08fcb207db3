import { findPeriodError, moveStart } from './holidayDraft';

const DRAFT = { startAt: '2027-01-10T08:00:00.000Z', endAt: '2027-01-12T08:00:00.000Z' };

test.each([
  ['2027-01-12T07:45:00Z', '2027-01-12T08:00:00.000Z'],
  ['2027-01-12T08:00:00Z', '2027-01-14T08:00:00.000Z'],
])('a start moved to %s gives the end %s', (start, expectedEnd) => {
  expect(moveStart(DRAFT, new Date(start)).endAt).toBe(expectedEnd);
});

test.each([
  ['2027-01-10T08:00:00Z', 'endBeforeStart'],
  ['2027-01-11T08:00:00Z', 'endInPast'],
  ['2027-01-11T08:15:00Z', null],
])('the end %s gives the error %s', (endAt, expectedError) => {
  const now = Date.parse('2027-01-11T08:00:00Z');
  expect(findPeriodError({ ...DRAFT, endAt }, now)).toBe(expectedError);
});
