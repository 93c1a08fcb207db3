import type { PhoneSettings } from '../phoneSettings';

/** Digits are Latin in every language, as on the thermostat's own display. */
export function getFormattingLocale({ language, regionCode }: PhoneSettings): string {
  return `${regionCode ? `${language}-${regionCode}` : language}-u-nu-latn`;
}

// On Hermes, constructing an Intl format costs far more than using one.
function cacheFormats<Options, Format>(createFormat: (locale: string, options: Options) => Format) {
  const formats = new Map<string, Format>();
  return (locale: string, options: Options): Format => {
    const cacheKey = locale + JSON.stringify(options);
    const format = formats.get(cacheKey) ?? createFormat(locale, options);
    formats.set(cacheKey, format);
    return format;
  };
}

export const getNumberFormat = cacheFormats(
  (locale, options: Intl.NumberFormatOptions) => new Intl.NumberFormat(locale, options),
);

/** The returned format prints its argument's UTC fields. */
export const getUtcDateFormat = cacheFormats(
  (locale, options: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat(locale, { ...options, calendar: 'gregory', timeZone: 'UTC' }),
);
