import Router from 'lucide-react-native/icons/router';
import type { ReactElement } from 'react';

import { FeaturePanel } from '@/components/FeaturePanel/FeaturePanel';
import { useTranslation } from '@/localization/useTranslation';

export function BridgeIntroduction(): ReactElement {
  const t = useTranslation();
  return (
    <FeaturePanel icon={Router} title={t('bridge.introTitle')} message={t('bridge.introMessage')} />
  );
}
