import { useEffect } from 'react';

import { useLanguage } from '@/localization/useLanguage';
import { useSessionStore } from '@/store/useSessionStore';

import { useAccountMutation } from './useAccountMutation';
import { useIsConnected } from './useIsConnected';

/** Stores the app's language in the account, from which e-mail and notifications take theirs. */
export function useAccountLanguageSync(): void {
  const language = useLanguage();
  const accountLanguage = useSessionStore(({ account }) => account?.language);
  const isConnected = useIsConnected();
  const { mutate } = useAccountMutation();

  useEffect(() => {
    if (isConnected && accountLanguage && accountLanguage !== language) mutate({ language });
  }, [accountLanguage, isConnected, language, mutate]);
}
