import { parsePhoneSettings } from './phoneSettings';

test.each([
  [['pt', 'it', 'en'], 'it'],
  [['iw'], 'he'],
  [['ja'], 'en'],
])('a phone with the languages %j gets %s', (languageCodes, expectedLanguage) => {
  const locales = languageCodes.map((languageCode) => ({ languageCode }));
  expect(parsePhoneSettings(locales, [{}]).language).toBe(expectedLanguage);
});

test("the scale and the hour cycle are the phone's", () => {
  const settings = parsePhoneSettings(
    [{ languageCode: 'en', temperatureUnit: 'fahrenheit' }],
    [{ uses24hourClock: false }],
  );
  expect(settings).toMatchObject({ temperatureScale: 'fahrenheit', hourCycle: 12 });
});
