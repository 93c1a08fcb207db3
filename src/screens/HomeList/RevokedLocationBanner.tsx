import { router } from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';

import { NoticeBanner } from '@/components/NoticeBanner/NoticeBanner';
import { useTranslation } from '@/localization/useTranslation';
import { usePresenceStore } from '@/store/usePresenceStore';

/** The OS can revoke the permission unnoticed, and few users open the Geolocation tab often. */
export function RevokedLocationBanner() {
  const t = useTranslation();
  const hasUnseenRevocation = usePresenceStore((state) => state.hasUnseenRevocation);
  if (!hasUnseenRevocation) return null;

  return (
    <NoticeBanner
      tone="warning"
      icon={MapPinOff}
      message={t('geolocation.revokedBanner.message')}
      action={{
        label: t('geolocation.revokedBanner.action'),
        onPress: () => router.navigate('/geolocation'),
      }}
    />
  );
}
