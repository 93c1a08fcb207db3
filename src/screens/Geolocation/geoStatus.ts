import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import House from 'lucide-react-native/icons/house';
import Leaf from 'lucide-react-native/icons/leaf';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Timer from 'lucide-react-native/icons/timer';

import type { Home } from '@/api/generated';
import type { Formatters } from '@/hooks/useFormatters';
import type { Translate } from '@/localization/types';

const MS_PER_MINUTE = 60_000;

interface GeoStatus {
  icon: LucideIcon;
  title: string;
  detail: string;
}

/** Returns why geolocation has no effect in `home`, or null if it is working. */
export function getInactiveStatus(home: Home, isOwner: boolean, t: Translate): GeoStatus | null {
  if (home.lat === null) {
    const detail = isOwner
      ? t('geolocation.status.notSetUpOwner')
      : t('geolocation.status.notSetUpMember');
    return { icon: MapPin, title: t('geolocation.status.notSetUp'), detail };
  }
  if (!home.geoEnabled) {
    return {
      icon: MapPinOff,
      title: t('geolocation.status.turnedOff'),
      detail: t('geolocation.status.turnedOffDetail'),
    };
  }
  if (!home.members.some(({ geoParticipating }) => geoParticipating)) {
    return {
      icon: Smartphone,
      title: t('geolocation.status.inactive'),
      detail: t('geolocation.status.inactiveDetail'),
    };
  }
  return null;
}

export function getActiveStatus(
  home: Home,
  now: number,
  t: Translate,
  format: Formatters,
): GeoStatus {
  const presences = home.members
    .filter(({ geoParticipating }) => geoParticipating)
    .map(({ presence }) => presence);
  if (presences.includes('home')) {
    return {
      icon: House,
      title: t('geolocation.presence.home'),
      detail: t('geolocation.status.homeDetail'),
    };
  }
  if (presences.includes('unknown')) {
    return {
      icon: Smartphone,
      title: t('geolocation.status.waiting'),
      detail: t('geolocation.status.waitingDetail'),
    };
  }
  return getAwayStatus(home, now, t, format);
}

function getAwayStatus(
  { geoAwaySince, geoAwayStartsAt }: Home,
  now: number,
  t: Translate,
  format: Formatters,
): GeoStatus {
  const title = t('geolocation.presence.away');
  if (geoAwaySince !== null) {
    const time = format.formatNearbyTime(geoAwaySince, now);
    return { icon: Leaf, title, detail: t('geolocation.status.ecoDetail', { time }) };
  }
  if (geoAwayStartsAt === null)
    return { icon: CalendarDays, title, detail: t('geolocation.status.resumedDetail') };

  const minutesLeft = Math.ceil((Date.parse(geoAwayStartsAt) - now) / MS_PER_MINUTE);
  const detail =
    minutesLeft > 0
      ? t('geolocation.status.countdownDetail', {
          duration: format.formatDuration(minutesLeft),
          time: format.formatClockTime(geoAwayStartsAt),
        })
      : t('geolocation.status.startingDetail');
  return { icon: Timer, title, detail };
}
