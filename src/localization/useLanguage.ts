import { selectLanguage, usePreferenceStore } from '@/store/usePreferenceStore';

import { isRightToLeft, type Language } from './languages';

export function useLanguage(): Language {
  return usePreferenceStore(selectLanguage);
}

export function useIsRightToLeft(): boolean {
  return isRightToLeft(useLanguage());
}

export function useLayoutDirection(): 'ltr' | 'rtl' {
  return useIsRightToLeft() ? 'rtl' : 'ltr';
}
