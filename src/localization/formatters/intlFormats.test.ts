import { getFormattingLocale, getNumberFormat, getUtcDateFormat } from './intlFormats';

// What Hermes on iOS applies for Egypt, whichever numbering system is requested.
const ARABIC_DIGIT_LOCALE = 'ar-EG-u-nu-arab';

test('a number has Latin digits and separators when Intl returns Arabic ones', () => {
  expect(getNumberFormat(ARABIC_DIGIT_LOCALE, {}).format(1219.5)).toBe('1,219.5');
});

test('a date has Latin digits when Intl returns Arabic ones', () => {
  const dateFormat = getUtcDateFormat(ARABIC_DIGIT_LOCALE, { day: 'numeric', month: 'long' });
  expect(dateFormat.format(new Date('2027-01-11'))).toBe('11 يناير');
});

test('the locale itself names the Gregorian calendar', () => {
  const locale = getFormattingLocale({ language: 'ar', regionCode: 'SA' });
  expect(new Intl.Locale(locale).calendar).toBe('gregory');
});
