import type { Calendar, Locale } from 'expo-localization';

import { isLanguage, type Language } from './languages';

export type TemperatureScale = 'celsius' | 'fahrenheit';
type HourCycle = 12 | 24;

export interface PhoneSettings {
  language: Language;
  regionCode: string | null;
  temperatureScale: TemperatureScale;
  hourCycle: HourCycle;
  timeZone: string;
}

/** Returns the first supported language in the phone's list, or English. */
function findLanguage(locales: Locale[]): Language {
  // Android before version 15 reports Hebrew under its former ISO 639 code.
  const languageCodes = locales.map(({ languageCode }) =>
    languageCode === 'iw' ? 'he' : languageCode,
  );
  return languageCodes.find(isLanguage) ?? 'en';
}

export function parsePhoneSettings(
  locales: [Locale, ...Locale[]],
  [calendar]: [Calendar, ...Calendar[]],
): PhoneSettings {
  return {
    language: findLanguage(locales),
    regionCode: locales[0].regionCode,
    temperatureScale: locales[0].temperatureUnit ?? 'celsius',
    hourCycle: calendar.uses24hourClock === false ? 12 : 24,
    timeZone: calendar.timeZone ?? 'UTC',
  };
}
