import { I18n } from 'i18n-js';
import * as pluralRules from 'make-plural/cardinals';

import { isolateText, markRightToLeft } from '@/utils/bidirectionalText';

import { catalogs } from './catalogs';
import { isRightToLeft, languages, type Language } from './languages';
import type { Translate } from './types';

const i18n = new I18n(catalogs);

// Hermes has no Intl.PluralRules.
for (const language of languages) {
  i18n.pluralization.register(language, (_, count) => [pluralRules[language](count), 'other']);
}

// The default runs one pass per placeholder, and so would expand "{{time}}" in a room's name.
i18n.interpolate = (_, message, { locale, values }) => {
  const text = message.replace(/{{(\w+)}}/g, (_placeholder, name) =>
    isRightToLeft(locale) ? isolateText(String(values[name])) : String(values[name]),
  );
  return isRightToLeft(locale) ? markRightToLeft(text) : text;
};

export function createTranslate(language: Language): Translate {
  return (key: string, values?: { count?: number }) =>
    i18n.t(key, { locale: language, count: values?.count, values });
}
