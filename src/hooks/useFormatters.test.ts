import { setPreferences } from '@/localization/usePreferenceStore';

import { getFormatters } from './useFormatters';

const NOW = '2027-01-11T11:00:00Z';

function createFormatters({ language, temperatureScale, hourCycle, timeZone } = {}) {
  setPreferences({ language, temperatureScale, hourCycle });
  return getFormatters(timeZone);
}

describe('degrees', () => {
  test.each([
    [{}, 19.44, '19.4°'],
    [{}, -0.04, '0.0°'],
    [{}, -2, '−2.0°'],
    [{ temperatureScale: 'fahrenheit' }, 22.5, '72.5°'],
    [{ language: 'de' }, 19.4, '19,4°'],
    [{ language: 'ar' }, -1.5, '\u2066−1.5°\u2069'],
  ])('with %j, %d °C reads %j', (options, valueC, expected) => {
    expect(createFormatters(options).formatDegrees(valueC)).toBe(expected);
  });

  test('the alternate reading uses the other scale', () => {
    expect(createFormatters().formatAlternateDegrees(19.4)).toBe('66.9 °F');
  });

  test('a difference in Fahrenheit is scaled and not shifted', () => {
    expect(createFormatters({ temperatureScale: 'fahrenheit' }).formatDegreeDifference(1.5)).toBe(
      '+2.7°',
    );
  });

  test('every setpoint step reads differently in Fahrenheit', () => {
    const { formatDegrees } = createFormatters({ temperatureScale: 'fahrenheit' });
    const readings = Array.from({ length: 61 }, (_, index) => formatDegrees(5 + index * 0.5));
    expect(new Set(readings).size).toBe(61);
  });
});

describe('times', () => {
  test.each([
    [{ timeZone: 'Europe/London' }, /^11:00$/],
    [{ timeZone: 'Etc/GMT-13' }, /^00:00$/],
    [{ timeZone: 'Asia/Kolkata', hourCycle: 12 }, /^4:30\spm$/],
    [{ timeZone: 'Europe/Rome', hourCycle: 12 }, /^12:00\spm$/],
  ])('with %j the clock reads %s', (options, expected) => {
    expect(createFormatters(options).formatClockTime(NOW)).toMatch(expected);
  });

  test('the end of the day is midnight on a 12-hour clock', () => {
    expect(createFormatters({ hourCycle: 12 }).formatTimeOfDay('24:00')).toMatch(/^12:00\sam$/);
  });

  test.each([
    ['2027-01-11T22:45:00Z', '23:45'],
    ['2027-01-11T23:00:00Z', '00:00'],
    ['2027-01-11T23:15:00Z', 'Tue 00:15'],
    ['2027-01-18T17:00:00Z', '18 Jan, 18:00'],
  ])('seen from Monday noon, %s reads %s', (instant, expected) => {
    expect(createFormatters().formatNearbyTime(instant, NOW)).toBe(expected);
  });

  test.each([
    ['it', '00:15 di mar'],
    ['es', '00:15 del mar'],
  ])('in %s the time precedes its weekday', (language, expected) => {
    const { formatNearbyTime } = createFormatters({ language });
    expect(formatNearbyTime('2027-01-11T23:15:00Z', NOW)).toBe(expected);
  });

  test('weekday 0 is Monday', () => {
    expect(createFormatters({ language: 'de' }).formatWeekday(0)).toBe('Montag');
  });

  test.each([
    ['Europe/Rome', null],
    ['America/New_York', 'Times are in New York time'],
    ['Etc/GMT+5', 'Times are in UTC-05:00 time'],
  ])('on a phone in Rome the notice for %s is %j', (timeZone, expected) => {
    expect(createFormatters({ timeZone }).timeZoneNotice).toBe(expected);
  });
});

test.each([
  [30, '30 min'],
  [59.6, '1 h'],
  [90, '1 h 30 min'],
])('%d minutes read %s', (minutes, expected) => {
  expect(createFormatters().formatDuration(minutes)).toBe(expected);
});

test.each([
  ['2027-01-11T11:00:05Z', 'just now'],
  ['2027-01-11T10:59:00Z', '1 min ago'],
  ['2027-01-10T11:00:01Z', '23 h ago'],
  ['2027-01-09T11:00:00Z', '2 days ago'],
])('the relative time of %s is %s', (instant, expected) => {
  expect(createFormatters().formatRelativeTime(instant, NOW)).toBe(expected);
});

test('a list has a conjunction before its last item', () => {
  expect(createFormatters().formatList(['Den', 'Hall', 'Study'])).toBe('Den, Hall and Study');
});
