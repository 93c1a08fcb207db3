import { isolateLeftToRight } from '@/utils/bidirectionalText';

import { isRightToLeft } from '../languages';
import type { PhoneSettings, TemperatureScale } from '../phoneSettings';
import { getFormattingLocale, getNumberFormat } from './intlFormats';

const scales = {
  celsius: { factor: 1, freezingPoint: 0, unit: ' °C', alternate: 'fahrenheit' },
  fahrenheit: { factor: 1.8, freezingPoint: 32, unit: ' °F', alternate: 'celsius' },
} as const;

function convertToScale(valueC: number, scale: TemperatureScale): number {
  return valueC * scales[scale].factor + scales[scale].freezingPoint;
}

export function createDegreeFormatters(settings: PhoneSettings) {
  const scale = settings.temperatureScale;
  const { factor, unit, alternate } = scales[scale];

  function formatValue(value: number, { suffix = '°', plusSign = '', minimumFractionDigits = 1 }) {
    const magnitude = Math.round(Math.abs(value) * 10) / 10;
    const sign = value < 0 ? '−' : plusSign;
    const numberFormat = getNumberFormat(getFormattingLocale(settings), { minimumFractionDigits });
    const text = (magnitude === 0 ? '' : sign) + numberFormat.format(magnitude) + suffix;
    return isRightToLeft(settings.language) ? isolateLeftToRight(text) : text;
  }

  const convertDegrees = (valueC: number) => convertToScale(valueC, scale);

  return {
    scale,
    convertDegrees,
    /** "19.4°" */
    formatDegrees: (valueC: number) => formatValue(convertDegrees(valueC), {}),
    /** "16°", "16.5°" */
    formatCompactDegrees: (valueC: number) =>
      formatValue(convertDegrees(valueC), { minimumFractionDigits: 0 }),
    /** "19.4 °C" */
    formatDegreesWithUnit: (valueC: number) =>
      formatValue(convertDegrees(valueC), { suffix: unit }),
    /** "66.9 °F", when Celsius is preferred. */
    formatAlternateDegrees: (valueC: number) =>
      formatValue(convertToScale(valueC, alternate), { suffix: scales[alternate].unit }),
    /** "−1.5°", "+0.5°" */
    formatDegreeDifference: (differenceC: number) =>
      formatValue(differenceC * factor, { plusSign: '+' }),
  };
}
