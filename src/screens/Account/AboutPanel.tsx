import { router } from 'expo-router';

import { formatServerUrl } from '@/api/serverAddress';
import { selectServerUrl, useServerStore } from '@/api/useServerStore';
import { ListRow } from '@/components/ListRow/ListRow';
import { openPrivacyPolicy } from '@/components/PrivacyPolicyLink/openPrivacyPolicy';
import { SectionTitle } from '@/components/SectionTitle/SectionTitle';
import { SurfacePanel } from '@/components/SurfacePanel/SurfacePanel';
import { useTranslation } from '@/localization/useTranslation';
import { getServices } from '@/services/services';

export function AboutPanel() {
  const t = useTranslation();
  const serverUrl = useServerStore(selectServerUrl);
  return (
    <>
      <SectionTitle title={t('about.title')} />
      <SurfacePanel>
        <ListRow
          title={t('server.title')}
          value={formatServerUrl(serverUrl)}
          onPress={() => router.navigate('/server')}
        />
        <ListRow title={t('about.appVersion')} value={getServices().appVersion} />
        <ListRow title={t('about.privacyPolicy')} onPress={openPrivacyPolicy} />
      </SurfacePanel>
    </>
  );
}
