import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_500Medium } from '@expo-google-fonts/dm-sans/500Medium';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import * as Font from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { usePreferenceStore } from '@/localization/usePreferenceStore';
import { restoreSession } from '@/session/restoreSession';

const SPLASH_TIMEOUT_MS = 3000;

/**
 * Loads the fonts, the preferences and the stored session behind the splash screen, with no
 * request. Returns true once they have settled or `SPLASH_TIMEOUT_MS` has passed.
 */
export function useStartup(): boolean {
  const [isFinished, setIsFinished] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsFinished(true), SPLASH_TIMEOUT_MS);
    void Promise.allSettled([
      Font.loadAsync({ DMSans_400Regular, DMSans_500Medium, DMSans_700Bold }),
      usePreferenceStore.persist.rehydrate(),
      restoreSession(),
    ]).then(() => setIsFinished(true));
    return () => clearTimeout(timer);
  }, []);

  useEffect(() => {
    if (isFinished) SplashScreen.hide();
  }, [isFinished]);

  return isFinished;
}
