import { isRightToLeft, type Language } from './languages';
import { selectLanguage, usePreferenceStore } from './usePreferenceStore';

export function useLanguage(): Language {
  return usePreferenceStore(selectLanguage);
}

export function useIsRightToLeft(): boolean {
  return isRightToLeft(useLanguage());
}

export function useLayoutDirection(): 'ltr' | 'rtl' {
  return useIsRightToLeft() ? 'rtl' : 'ltr';
}
