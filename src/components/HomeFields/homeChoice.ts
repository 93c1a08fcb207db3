import * as z from 'zod';

import { nameSchema } from '@/api/inputSchemas';
import { useOwnedHomes } from '@/hooks/useOwnedHomes';
import { useSelectedHome } from '@/hooks/useSelectedHome';
import { getPhoneTimeZone } from '@/localization/usePreferenceStore';
import { useTranslation } from '@/localization/useTranslation';

export const homeChoiceSchema = z.object({
  /** Null selects a new home, described by `homeName` and `timeZone`. */
  homeId: z.string().nullable(),
  homeName: nameSchema,
  timeZone: z.string(),
});

export type HomeChoice = z.infer<typeof homeChoiceSchema>;

/** Prefers the selected home, then any other that the user owns, then a new one. */
export function useDefaultHomeChoice(): HomeChoice {
  const t = useTranslation();
  const selectedHome = useSelectedHome();
  const ownedHomes = useOwnedHomes();
  const defaultHome = ownedHomes.find((home) => home === selectedHome) ?? ownedHomes[0];

  return {
    homeId: defaultHome?.id ?? null,
    homeName: t('addThermostat.defaultHomeName'),
    timeZone: getPhoneTimeZone(),
  };
}
