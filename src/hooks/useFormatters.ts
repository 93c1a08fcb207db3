import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { createTranslate } from '@/localization/createTranslate';
import { createDateFormatters } from '@/localization/formatters/dateFormatters';
import { createDegreeFormatters } from '@/localization/formatters/degreeFormatters';
import { createQuantityFormatters } from '@/localization/formatters/quantityFormatters';
import type { PhoneSettings } from '@/localization/phoneSettings';
import { selectDisplaySettings, usePreferenceStore } from '@/localization/usePreferenceStore';
import { getTimeZoneCity } from '@/utils/timeZones';

function createFormatters(settings: PhoneSettings, timeZone = settings.timeZone) {
  const t = createTranslate(settings.language);
  return {
    ...createDegreeFormatters(settings),
    ...createDateFormatters(settings, timeZone),
    ...createQuantityFormatters(settings),
    /** Names `timeZone` where it differs from the phone's. */
    timeZoneNotice:
      timeZone === settings.timeZone
        ? null
        : t('common.timesInZone', { zone: getTimeZoneCity(timeZone) }),
  };
}

export type Formatters = ReturnType<typeof createFormatters>;

/** Returns formatters for the user's preferences. `timeZone` defaults to the phone's. */
export function useFormatters(timeZone?: string): Formatters {
  const settings = usePreferenceStore(useShallow(selectDisplaySettings));
  return useMemo(() => createFormatters(settings, timeZone), [settings, timeZone]);
}

/** The same as `useFormatters`, outside React. */
export function getFormatters(timeZone?: string): Formatters {
  return createFormatters(selectDisplaySettings(usePreferenceStore.getState()), timeZone);
}
