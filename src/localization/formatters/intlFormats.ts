import { convertArabicDigits } from '@/utils/normalizeDigits';

import type { PhoneSettings } from '../phoneSettings';

interface Format<Value> {
  format: (value: Value) => string;
}

const ARABIC_DECIMAL_SEPARATOR = '\u066B';
const ARABIC_THOUSANDS_SEPARATOR = '\u066C';

/**
 * Digits are Latin in every language, as on the thermostat's own display. The calendar is part of
 * the locale because Hermes on iOS ignores the option `calendar: 'gregory'`.
 */
export function getFormattingLocale({ language, regionCode }: PhoneSettings): string {
  return `${regionCode ? `${language}-${regionCode}` : language}-u-ca-gregory-nu-latn`;
}

/** Hermes on iOS ignores the numbering system, both in the locale and as an option. */
function convertToLatinNumerals(text: string): string {
  return convertArabicDigits(text)
    .replaceAll(ARABIC_DECIMAL_SEPARATOR, '.')
    .replaceAll(ARABIC_THOUSANDS_SEPARATOR, ',');
}

// On Hermes, constructing an Intl format costs far more than using one.
function cacheFormats<Options, Value>(
  createFormat: (locale: string, options: Options) => Format<Value>,
) {
  const formats = new Map<string, Format<Value>>();
  return (locale: string, options: Options): Format<Value> => {
    const cacheKey = locale + JSON.stringify(options);
    const intlFormat = formats.get(cacheKey) ?? createFormat(locale, options);
    formats.set(cacheKey, intlFormat);
    return { format: (value) => convertToLatinNumerals(intlFormat.format(value)) };
  };
}

export const getNumberFormat = cacheFormats<Intl.NumberFormatOptions, number>(
  (locale, options) => new Intl.NumberFormat(locale, options),
);

/** The returned format prints its argument's UTC fields. */
export const getUtcDateFormat = cacheFormats<Intl.DateTimeFormatOptions, Date>(
  (locale, options) => new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' }),
);
