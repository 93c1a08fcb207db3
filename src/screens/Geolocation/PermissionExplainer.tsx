import Leaf from 'lucide-react-native/icons/leaf';
import MapPin from 'lucide-react-native/icons/map-pin';

import { ActionButton } from '@/components/ActionButton/ActionButton';
import { Avatar } from '@/components/Avatar/Avatar';
import { ConnectionBanner } from '@/components/ConnectionBanner/ConnectionBanner';
import { EmptyState } from '@/components/EmptyState/EmptyState';
import { ListRow } from '@/components/ListRow/ListRow';
import { PrivacyPolicyLink } from '@/components/PrivacyPolicyLink/PrivacyPolicyLink';
import { ScreenLayout } from '@/components/ScreenLayout/ScreenLayout';
import { SurfacePanel } from '@/components/SurfacePanel/SurfacePanel';
import { useTranslation } from '@/localization/useTranslation';

import { PositionPrivacyRow, PromptAnswerRow } from './PermissionRows';

/** The tab's first screen. No prompt follows it: `LocationDisclosureScreen` precedes those. */
export function PermissionExplainer({ onClose }: { onClose: () => void }) {
  const t = useTranslation();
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
          <PositionPrivacyRow />
          <PromptAnswerRow />
        </SurfacePanel>
        <ActionButton label={t('common.continue')} onPress={onClose} />
        <PrivacyPolicyLink />
      </EmptyState>
    </ScreenLayout>
  );
}
