import { findPeriodError, moveStart } from './periods';

const DRAFT = { startAt: '2027-01-10T08:00:00.000Z', endAt: '2027-01-12T08:00:00.000Z' };

test.each([
  ['2027-01-12T07:45:00Z', '2027-01-12T08:00:00.000Z'],
  ['2027-01-12T08:00:00Z', '2027-01-14T08:00:00.000Z'],
  ['2027-01-20T05:15:00Z', '2027-01-22T08:00:00.000Z'],
  // Summer time starts on 28 March, and the end stays at 09:00 in Rome.
  ['2027-03-27T08:00:00Z', '2027-03-29T07:00:00.000Z'],
])('a start moved to %s gives the end %s', (start, expectedEnd) => {
  expect(moveStart(DRAFT, new Date(start), 'Europe/Rome').endAt).toBe(expectedEnd);
});

test('an end that is already before the start is not moved', () => {
  const draft = { ...DRAFT, endAt: '2027-01-05T08:00:00.000Z' };
  expect(moveStart(draft, new Date('2027-01-06T08:00:00Z'), 'Europe/Rome').endAt).toBe(draft.endAt);
});

test.each([
  ['2027-01-10T08:00:00Z', 'endBeforeStart'],
  ['2027-01-11T08:00:00Z', 'endInPast'],
  ['2027-01-11T08:15:00Z', null],
])('the end %s gives the error %s', (endAt, expectedError) => {
  const now = Date.parse('2027-01-11T08:00:00Z');
  expect(findPeriodError({ ...DRAFT, endAt }, now)).toBe(expectedError);
});
