import Leaf from 'lucide-react-native/icons/leaf';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { Platform } from 'react-native';

import { ActionButton } from '@/components/ActionButton/ActionButton';
import { Avatar } from '@/components/Avatar/Avatar';
import { ConnectionBanner } from '@/components/ConnectionBanner/ConnectionBanner';
import { EmptyState } from '@/components/EmptyState/EmptyState';
import { ListRow } from '@/components/ListRow/ListRow';
import { ScreenLayout } from '@/components/ScreenLayout/ScreenLayout';
import { SurfacePanel } from '@/components/SurfacePanel/SurfacePanel';
import { useConnectionBlock } from '@/hooks/useConnectionBlock';
import { useTranslation } from '@/localization/useTranslation';

export function PermissionExplainer({ onClose }: { onClose: (isAccepted: boolean) => void }) {
  const t = useTranslation();
  const connectionBlock = useConnectionBlock();
  const permissionTitle =
    Platform.OS === 'android'
      ? t('geolocation.explainer.permissionTitleAndroid')
      : t('geolocation.explainer.permissionTitle');

  return (
    <ScreenLayout isTab>
      <ConnectionBanner />
      <EmptyState icon={MapPin} title={t('geolocation.explainer.title')}>
        <SurfacePanel>
          <ListRow
            leading={<Avatar icon={Leaf} />}
            title={t('geolocation.explainer.ecoTitle')}
            subtitle={t('geolocation.explainer.ecoDetail')}
          />
          <ListRow
            leading={<Avatar icon={ShieldCheck} />}
            title={t('geolocation.explainer.privacyTitle')}
            subtitle={t('geolocation.explainer.privacyDetail')}
          />
          <ListRow
            leading={<Avatar icon={MapPin} />}
            title={permissionTitle}
            subtitle={t('geolocation.explainer.permissionDetail')}
          />
        </SurfacePanel>
        {/* Not in a footer: on a small screen it would hide the terms that Continue accepts. */}
        <ActionButton
          label={t('common.continue')}
          onPress={() => onClose(true)}
          {...connectionBlock}
        />
        <ActionButton variant="text" label={t('common.notNow')} onPress={() => onClose(false)} />
      </EmptyState>
    </ScreenLayout>
  );
}
