import { searchTimeZones } from './timeZones';

test.each([
  [' new york', 'America/New_York'],
  ['Zürich', 'Europe/Zurich'],
  ['europe/rome', 'Europe/Rome'],
])('the query %j finds %s', (query, expectedZone) => {
  expect(searchTimeZones(query, [])).toEqual([expectedZone]);
});

test('a pinned zone is listed first, and once', () => {
  expect(searchTimeZones('', ['Europe/Rome']).lastIndexOf('Europe/Rome')).toBe(0);
});
