import { createTranslate } from './createTranslate';
import type { Language } from './languages';
import type { Translate } from './types';
import { selectLanguage, usePreferenceStore } from './usePreferenceStore';

export function getLanguage(): Language {
  return selectLanguage(usePreferenceStore.getState());
}

/** Translates outside React. Components call `useTranslation`, which follows a language change. */
export const translate: Translate = (key, ...values) =>
  createTranslate(getLanguage())(key, ...values);
