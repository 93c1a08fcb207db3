/** Each supported language, under its own name for itself. */
export const languageNames = {
  en: 'English',
  it: 'Italiano',
  de: 'Deutsch',
  fr: 'Français',
  es: 'Español',
  zh: '中文',
  ar: 'العربية',
  he: 'עברית',
} as const;

export type Language = keyof typeof languageNames;

export function isLanguage(languageCode: string | null): languageCode is Language {
  return languageCode !== null && languageCode in languageNames;
}

export const languages = Object.keys(languageNames).filter(isLanguage);

export function isRightToLeft(language: Language): boolean {
  return language === 'ar' || language === 'he';
}
