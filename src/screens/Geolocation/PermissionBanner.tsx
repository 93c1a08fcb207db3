import MapPinOff from 'lucide-react-native/icons/map-pin-off';

import { NoticeBanner } from '@/components/NoticeBanner/NoticeBanner';
import { useLocationInterruption } from '@/hooks/useLocationInterruption';
import { useTranslation } from '@/localization/useTranslation';
import type { PermissionProblem } from '@/services/LocationService';
import { getServices } from '@/services/services';

export function PermissionBanner({ problem }: { problem: PermissionProblem }) {
  const t = useTranslation();
  const { location } = getServices();
  const interruption = useLocationInterruption();

  return (
    <NoticeBanner
      tone="warning"
      icon={MapPinOff}
      title={t(
        interruption
          ? `geolocation.interruption.${interruption}Title`
          : 'geolocation.permission.title',
      )}
      message={t(
        interruption
          ? `geolocation.interruption.${interruption}`
          : `geolocation.permission.${problem}`,
      )}
      action={{
        label: t('geolocation.permission.openSettings'),
        onPress: () => void location.openSettings(),
      }}
    />
  );
}
