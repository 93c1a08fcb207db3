import Leaf from 'lucide-react-native/icons/leaf';

import type { Home } from '@/api/generated';
import { NoticeBanner } from '@/components/NoticeBanner/NoticeBanner';
import { useFormatters } from '@/hooks/useFormatters';
import { useGeoAwayTitle } from '@/hooks/useGeoAwayTitle';
import { useResumeProgram } from '@/hooks/useResumeProgram';
import { useTranslation } from '@/localization/useTranslation';
import { useServerTime } from '@/hooks/useServerTime';

export function GeoAwayBanner({ home }: { home: Home }) {
  const t = useTranslation();
  const format = useFormatters(home.timeZone);
  const title = useGeoAwayTitle(home.id);
  const now = useServerTime();
  const resumeAction = useResumeProgram(home.id);
  if (home.geoAwaySince === null) return null;

  return (
    <NoticeBanner
      tone="success"
      icon={Leaf}
      title={title}
      message={t('geolocation.status.ecoDetail', {
        time: format.formatNearbyTime(home.geoAwaySince, now),
      })}
      action={resumeAction}
    />
  );
}
