import { router } from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';

import { NoticeBanner } from '@/components/NoticeBanner/NoticeBanner';
import { useLocationInterruption } from '@/hooks/useLocationInterruption';
import { useTranslation } from '@/localization/useTranslation';
import { usePresenceStore } from '@/store/usePresenceStore';

/** The OS can revoke the permission unnoticed, and few users open the Geolocation tab often. */
export function RevokedLocationBanner() {
  const t = useTranslation();
  const hasUnseenRevocation = usePresenceStore((state) => state.hasUnseenRevocation);
  const interruption = useLocationInterruption();
  if (!hasUnseenRevocation && !interruption) return null;

  return (
    <NoticeBanner
      tone="warning"
      icon={MapPinOff}
      title={interruption ? t(`geolocation.interruption.${interruption}Title`) : undefined}
      message={t(
        interruption
          ? `geolocation.interruption.${interruption}`
          : 'geolocation.revokedBanner.message',
      )}
      action={{
        label: t('geolocation.revokedBanner.action'),
        onPress: () => router.navigate('/geolocation'),
      }}
    />
  );
}
