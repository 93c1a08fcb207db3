import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { Platform } from 'react-native';

import { Avatar } from '@/components/Avatar/Avatar';
import { ListRow } from '@/components/ListRow/ListRow';
import { useTranslation } from '@/localization/useTranslation';

export function PositionPrivacyRow() {
  const t = useTranslation();
  return (
    <ListRow
      leading={<Avatar icon={ShieldCheck} />}
      title={t('geolocation.explainer.privacyTitle')}
      subtitle={t('geolocation.explainer.privacyDetail')}
    />
  );
}

export function PromptAnswerRow() {
  const t = useTranslation();
  return (
    <ListRow
      leading={<Avatar icon={MapPin} />}
      title={t(
        Platform.OS === 'android'
          ? 'geolocation.explainer.permissionTitleAndroid'
          : 'geolocation.explainer.permissionTitle',
      )}
      subtitle={t('geolocation.explainer.permissionDetail')}
    />
  );
}
