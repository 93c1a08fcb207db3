import { router, useNavigation } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import Server from 'lucide-react-native/icons/server';
import { useState } from 'react';

import { findServerProblem } from '@/api/findServerProblem';
import { getErrorMessage } from '@/api/getErrorMessage';
import { formatServerUrl } from '@/api/serverAddress';
import { selectServerUrl, useServerStore } from '@/api/useServerStore';
import { ActionButton } from '@/components/ActionButton/ActionButton';
import { AppText } from '@/components/AppText/AppText';
import { FieldError } from '@/components/FieldError/FieldError';
import { ListRow } from '@/components/ListRow/ListRow';
import { ScreenLayout } from '@/components/ScreenLayout/ScreenLayout';
import { SurfacePanel } from '@/components/SurfacePanel/SurfacePanel';
import { TopBar } from '@/components/TopBar/TopBar';
import { useTranslation } from '@/localization/useTranslation';
import { signOutOfAccount } from '@/session/signOut';
import { switchServer } from '@/session/switchServer';
import { useSessionStore } from '@/store/useSessionStore';

import { leaveServerScreens } from './leaveServerScreens';

/** Nothing is sent to `serverUrl` before the user confirms. */
export function SwitchServerQuestion({ serverUrl }: { serverUrl: string }) {
  const t = useTranslation();
  const navigation = useNavigation();
  const currentServer = formatServerUrl(useServerStore(selectServerUrl));
  const isSignedIn = useSessionStore((state) => state.status === 'signedIn');
  // Not a mutation: ending the session clears the query client.
  const [isSwitching, setIsSwitching] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);
  const [hasSignOutFailed, setHasSignOutFailed] = useState(false);

  /** Returns text for the user if the switch did not happen. */
  async function attemptSwitch(): Promise<string | null> {
    const serverProblem = await findServerProblem(serverUrl);
    if (serverProblem || !navigation.isFocused()) return serverProblem;
    try {
      if (isSignedIn) await signOutOfAccount();
    } catch {
      // Cancel during the request leaves the phone signed in.
      if (!navigation.isFocused()) return null;
      // A server that no longer exists must not hold the phone forever.
      if (!hasSignOutFailed) {
        setHasSignOutFailed(true);
        return t('server.switch.signOutFailed', { server: currentServer });
      }
    }
    await switchServer(serverUrl);
    return null;
  }

  async function confirmSwitch(): Promise<void> {
    setIsSwitching(true);
    setProblem(await attemptSwitch().catch(getErrorMessage));
    setIsSwitching(false);
  }

  const cancelSwitch = () => (router.canGoBack() ? router.back() : leaveServerScreens('/'));

  return (
    <ScreenLayout
      header={<TopBar title={t('server.switch.title')} onBack={cancelSwitch} />}
      footer={
        <>
          {problem && <FieldError message={problem} />}
          <ActionButton
            label={t(hasSignOutFailed ? 'server.switch.confirmAnyway' : 'server.switch.confirm')}
            loading={isSwitching}
            onPress={confirmSwitch}
          />
          <ActionButton variant="text" label={t('common.cancel')} onPress={cancelSwitch} />
        </>
      }
    >
      <AppText color="textMuted">{t('server.switch.message')}</AppText>
      <SurfacePanel>
        <ListRow icon={Server} title={formatServerUrl(serverUrl)} subtitle={t('server.switch.target')} />
        {isSignedIn && (
          <ListRow icon={LogOut} title={currentServer} subtitle={t('server.switch.signOutEffect')} />
        )}
      </SurfacePanel>
    </ScreenLayout>
  );
}
