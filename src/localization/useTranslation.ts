import { useMemo } from 'react';

import { createTranslate } from './createTranslate';
import type { Translate } from './types';
import { useLanguage } from './useLanguage';

export function useTranslation(): Translate {
  const language = useLanguage();
  return useMemo(() => createTranslate(language), [language]);
}
