import * as z from 'zod';

import { LIMITS } from '@/api/limits';
import { normalizeDigits } from '@/utils/normalizeDigits';
import { translate } from '@/localization/translate';
import type { PlainTranslationKey } from '@/localization/types';

const DECIMAL_NUMBER = /^[+-]?(\d+\.?\d*|\.\d+)$/;

function normalizeNumber(text: string): string {
  return normalizeDigits(text)
    .replace(/\p{Cf}/gu, '')
    .replace(/[\p{Pd}−]/gu, '-')
    .replace(/[,٫٬]/g, '.')
    .trim();
}

function parseDecimal(text: string): number {
  return DECIMAL_NUMBER.test(text) ? Number(text) : NaN;
}

/** Reads `-33.86`, `-33,86` and `33.86° S` alike. `hemispheres` is `NS` or `EW`. */
function parseDegrees(text: string, hemispheres: 'NS' | 'EW'): number {
  const normalized = normalizeNumber(text).toUpperCase();
  const degrees = parseDecimal(normalized.replace(new RegExp(`\\s*°?\\s*[${hemispheres}]?$`), ''));
  return normalized.endsWith(hemispheres.charAt(1)) ? -Math.abs(degrees) : degrees;
}

/** A separator before exactly three digits groups thousands, since 1.5 m is no valid radius. */
function parseMeters(text: string): number {
  const digits = normalizeNumber(text)
    .replace(/\s*m$/i, '')
    .replace(/^(\d)[.\s'’](?=\d{3}$)/, '$1');
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

function createNumberSchema(
  parse: (text: string) => number,
  min: number,
  max: number,
  errorKey: PlainTranslationKey,
) {
  return z
    .string()
    .transform(parse)
    .refine((value) => value >= min && value <= max, { error: () => translate(errorKey) });
}

/** Converts the text fields of the coordinates form to numbers. */
export const geofenceSchema = z.object({
  lat: createNumberSchema(
    (text) => parseDegrees(text, 'NS'),
    -90,
    90,
    'geolocation.coordinates.latitudeInvalid',
  ),
  lng: createNumberSchema(
    (text) => parseDegrees(text, 'EW'),
    -180,
    180,
    'geolocation.coordinates.longitudeInvalid',
  ),
  radiusM: createNumberSchema(
    parseMeters,
    LIMITS.minRadiusM,
    LIMITS.maxRadiusM,
    'geolocation.coordinates.radiusInvalid',
  ),
});

export type GeofenceValues = z.output<typeof geofenceSchema>;
