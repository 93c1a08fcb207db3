import { zodResolver } from '@hookform/resolvers/zod';
import { router, useNavigation } from 'expo-router';
import Globe from 'lucide-react-native/icons/globe';
import Server from 'lucide-react-native/icons/server';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

import { findServerProblem } from '@/api/findServerProblem';
import { getErrorMessage } from '@/api/getErrorMessage';
import { formatServerUrl, serverAddressSchema } from '@/api/serverAddress';
import { getDefaultServerUrl, selectServerUrl, useServerStore } from '@/api/useServerStore';
import { ActionButton } from '@/components/ActionButton/ActionButton';
import { AppText } from '@/components/AppText/AppText';
import { FormTextField } from '@/components/FormTextField/FormTextField';
import { ListRow } from '@/components/ListRow/ListRow';
import { ScreenLayout } from '@/components/ScreenLayout/ScreenLayout';
import { SurfacePanel } from '@/components/SurfacePanel/SurfacePanel';
import { TopBar } from '@/components/TopBar/TopBar';
import { useTranslation } from '@/localization/useTranslation';
import { switchServer } from '@/session/switchServer';
import { useSessionStore } from '@/store/useSessionStore';

import { leaveServerScreens } from './leaveServerScreens';

const formSchema = z.object({ address: serverAddressSchema });

export function ServerScreen() {
  const t = useTranslation();
  const currentUrl = useServerStore(selectServerUrl);
  const isSignedIn = useSessionStore((state) => state.status === 'signedIn');
  const navigation = useNavigation();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { address: '' },
  });
  const leaveScreen = () => leaveServerScreens('/account');

  async function chooseServer(serverUrl: string): Promise<void> {
    if (serverUrl === currentUrl) return leaveScreen();
    if (isSignedIn) return router.push({ pathname: '/join', params: { server: serverUrl } });
    try {
      await switchServer(serverUrl);
      leaveScreen();
    } catch (error) {
      setError('address', { message: getErrorMessage(error) });
    }
  }

  const submitForm = handleSubmit(async ({ address }) => {
    const problem = await findServerProblem(address);
    if (problem) setError('address', { message: problem });
    // Going back during the check cancels the choice.
    else if (navigation.isFocused()) await chooseServer(address);
  });

  return (
    <ScreenLayout
      header={<TopBar title={t('server.title')} onBack={leaveScreen} />}
      footer={
        <ActionButton
          label={t('server.submit')}
          loading={formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <AppText color="textMuted">{t('server.explanation')}</AppText>
      <FormTextField
        control={control}
        name="address"
        label={t('server.addressLabel')}
        placeholder="heat.example.com"
        icon={Globe}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={() => submitForm()}
      />
      <SurfacePanel>
        <ListRow icon={Server} title={formatServerUrl(currentUrl)} subtitle={t('server.inUse')} />
      </SurfacePanel>
      {currentUrl !== getDefaultServerUrl() && (
        <ActionButton
          variant="outline"
          label={t('server.useDefault')}
          onPress={() => chooseServer(getDefaultServerUrl())}
        />
      )}
    </ScreenLayout>
  );
}
