import * as z from 'zod';

import { translate } from '@/localization/translate';
import { normalizeDigits } from '@/utils/normalizeDigits';

import { LIMITS } from './limits';

export const MAX_NAME_LENGTH = LIMITS.maxNameLength;

const CONTROL_CHARACTER = /[\p{Cc}\p{Cs}\p{Zl}\p{Zp}]/u;
const CROCKFORD_BASE_32 = /^[0-9A-HJKMNP-TV-Z]*$/;
// Text copied from a right-to-left message carries invisible direction marks (category Cf).
const FORMAT_CHARACTERS = /\p{Cf}/gu;
const CODE_SEPARATORS = /[\s\p{Pd}]/gu;

/** Counts code points after trimming, as the server does. */
export function countNameCharacters(name: string): number {
  return Array.from(name.trim()).length;
}

/** The server's `typed_text.py` applies the same rules. */
export function normalizeText(text: string): string {
  return text.normalize('NFKC').replace(FORMAT_CHARACTERS, '').trim();
}

function normalizeCode(text: string): string {
  return normalizeDigits(normalizeText(text)).replace(CODE_SEPARATORS, '');
}

function normalizePairingCode(text: string): string {
  return normalizeCode(text).toUpperCase().replace(/O/g, '0').replace(/[IL]/g, '1');
}

export const setpointSchema = z
  .number()
  .min(LIMITS.minSetpointC)
  .max(LIMITS.maxSetpointC)
  .multipleOf(LIMITS.setpointStepC);

// Messages are functions so that they follow the language at the time of validation.
export const nameSchema = z
  .string()
  .trim()
  .refine((name) => normalizeText(name) !== '', {
    error: () => translate('errors.input.nameBlank'),
  })
  .refine((name) => countNameCharacters(name) <= MAX_NAME_LENGTH, {
    error: () => translate('errors.input.nameTooLong'),
  })
  .refine((name) => !CONTROL_CHARACTER.test(name), {
    error: () => translate('errors.input.nameControlCharacter'),
  });

export const emailSchema = z
  .string()
  .overwrite(normalizeText)
  .toLowerCase()
  .max(LIMITS.maxEmailLength, { abort: true, error: () => translate('errors.input.emailInvalid') })
  .regex(/^[^\s@]+@[^\s@.,]+(\.[^\s@.,]+)+$/, {
    error: () => translate('errors.input.emailInvalid'),
  });

export const signInCodeSchema = z
  .string()
  .overwrite(normalizeCode)
  .refine((code) => code.length === LIMITS.signInCodeLength && /^\d+$/.test(code), {
    error: () => translate('errors.input.signInCodeInvalid'),
  });

export const pairingCodeSchema = z
  .string()
  .overwrite(normalizePairingCode)
  .length(LIMITS.pairingCodeLength, { error: () => translate('errors.input.pairingCodeLength') })
  .regex(CROCKFORD_BASE_32, { error: () => translate('errors.input.pairingCodeCharacters') });
