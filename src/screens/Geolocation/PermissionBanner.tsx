import MapPinOff from 'lucide-react-native/icons/map-pin-off';

import { NoticeBanner } from '@/components/NoticeBanner/NoticeBanner';
import { useTranslation } from '@/localization/useTranslation';
import { getServices } from '@/services/services';
import { usePresenceStore } from '@/store/usePresenceStore';

export function PermissionBanner() {
  const t = useTranslation();
  const { location } = getServices();
  const permissionProblem = usePresenceStore((state) => state.permissionProblem);
  if (permissionProblem === null) return null;

  return (
    <NoticeBanner
      tone="warning"
      icon={MapPinOff}
      title={t('geolocation.permission.title')}
      message={t(`geolocation.permission.${permissionProblem}`)}
      action={{
        label: t('geolocation.permission.openSettings'),
        onPress: () => void location.openSettings(),
      }}
    />
  );
}
