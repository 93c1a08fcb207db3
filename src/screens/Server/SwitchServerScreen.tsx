import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import { useCallback } from 'react';

import { serverAddressSchema } from '@/api/serverAddress';
import { getDefaultServerUrl, selectServerUrl, useServerStore } from '@/api/useServerStore';
import { ActionButton } from '@/components/ActionButton/ActionButton';
import { EmptyState } from '@/components/EmptyState/EmptyState';
import { ScreenLayout } from '@/components/ScreenLayout/ScreenLayout';
import { useTranslation } from '@/localization/useTranslation';

import { leaveServerScreens } from './leaveServerScreens';
import { SwitchServerQuestion } from './SwitchServerQuestion';

/** Opened by `tepore://join?server=…`, and by a signed-in user's choice of another server. */
export function SwitchServerScreen() {
  const t = useTranslation();
  const { server } = useLocalSearchParams();
  const currentUrl = useServerStore(selectServerUrl);
  // A development build's default is not HTTPS.
  const serverUrl =
    server === getDefaultServerUrl() ? server : serverAddressSchema.safeParse(server).data;
  const isCurrentServer = serverUrl === currentUrl;

  useFocusEffect(
    useCallback(() => {
      if (isCurrentServer) leaveServerScreens('/invites');
    }, [isCurrentServer]),
  );

  if (isCurrentServer) return null;
  if (serverUrl) return <SwitchServerQuestion key={serverUrl} serverUrl={serverUrl} />;
  return (
    <ScreenLayout
      footer={<ActionButton label={t('common.close')} onPress={() => leaveServerScreens('/')} />}
    >
      <EmptyState
        icon={Unlink}
        title={t('server.switch.invalidLinkTitle')}
        message={t('server.switch.invalidLinkMessage')}
      />
    </ScreenLayout>
  );
}
