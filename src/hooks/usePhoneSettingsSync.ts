import { useCalendars, useLocales } from 'expo-localization';
import { useEffect } from 'react';

import { parsePhoneSettings } from '@/localization/phoneSettings';
import { usePreferenceStore } from '@/localization/usePreferenceStore';

/**
 * Copies changes of the phone's settings into the store, so that one native listener serves every
 * component. Mount it after the store has been read: each write also persists the preferences.
 */
export function usePhoneSettingsSync(): void {
  const locales = useLocales();
  const calendars = useCalendars();
  useEffect(() => {
    usePreferenceStore.setState({ phone: parsePhoneSettings(locales, calendars) });
  }, [locales, calendars]);
}
