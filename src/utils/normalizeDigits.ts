const ARABIC_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;

export function convertArabicDigits(text: string): string {
  // Both blocks of Arabic digits start at a multiple of 16.
  return text.replace(ARABIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16));
}

/** Converts full-width characters and Arabic digits to ASCII. */
export function normalizeDigits(text: string): string {
  return convertArabicDigits(text.normalize('NFKC'));
}
