import { useTranslation } from '@/localization/useTranslation';

import { useHome } from './useHome';

/** Says that everyone is away only if every member is counted. */
export function useGeoAwayTitle(homeId: string): string {
  const t = useTranslation();
  const isEveryoneCounted = useHome(homeId)?.members.every((member) => member.geoParticipating);
  return t(`geolocation.awayBanner.${isEveryoneCounted ? 'title' : 'participantsTitle'}`);
}
