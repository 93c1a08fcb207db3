import AsyncStorage from '@react-native-async-storage/async-storage';
import { getCalendars, getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { parsePhoneSettings, type PhoneSettings } from './phoneSettings';

/** What the user chose. A preference that is undefined follows the phone. */
type Preferences = Partial<Pick<PhoneSettings, 'language' | 'temperatureScale' | 'hourCycle'>> & {
  showsSecondScale?: boolean;
};

interface PreferenceState extends Preferences {
  phone: PhoneSettings;
}

export const usePreferenceStore = create<PreferenceState>()(
  persist(
    (): PreferenceState => ({
      phone: parsePhoneSettings(getLocales(), getCalendars()),
      showsSecondScale: true,
    }),
    {
      name: 'tepore.preferences',
      storage: createJSONStorage(() => AsyncStorage),
      partialize: ({ phone, ...preferences }) => preferences,
    },
  ),
);

export function setPreferences(preferences: Preferences): void {
  usePreferenceStore.setState(preferences);
}

export function getPhoneTimeZone(): string {
  return usePreferenceStore.getState().phone.timeZone;
}

export function selectLanguage({ language, phone }: PreferenceState): PhoneSettings['language'] {
  return language ?? phone.language;
}

/** Returns the phone's settings, overridden by the user's preferences. */
export function selectDisplaySettings(state: PreferenceState): PhoneSettings {
  return {
    ...state.phone,
    language: selectLanguage(state),
    temperatureScale: state.temperatureScale ?? state.phone.temperatureScale,
    hourCycle: state.hourCycle ?? state.phone.hourCycle,
  };
}
