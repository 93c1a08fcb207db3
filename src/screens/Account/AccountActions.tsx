import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { AppIcon } from '@/components/AppIcon/AppIcon';
import { ConfirmRequestSheet } from '@/components/ConfirmRequestSheet/ConfirmRequestSheet';
import { ListRow } from '@/components/ListRow/ListRow';
import { SurfacePanel } from '@/components/SurfacePanel/SurfacePanel';
import { useSheetState } from '@/hooks/useSheetState';
import { useTranslation } from '@/localization/useTranslation';
import { signOutOfAccount } from '@/session/signOut';

export function AccountActions(): ReactElement {
  const t = useTranslation();
  const signOutSheet = useSheetState();

  return (
    <>
      <SurfacePanel>
        <ListRow
          leading={<AppIcon icon={LogOut} color="accentOnDark" directional />}
          title={t('account.signOut.action')}
          showChevron={false}
          onPress={signOutSheet.open}
        />
        <ListRow
          destructive
          icon={Trash}
          title={t('account.deletion.action')}
          onPress={() => router.navigate('/delete-account')}
        />
      </SurfacePanel>
      <ConfirmRequestSheet
        {...signOutSheet.props}
        title={t('account.signOut.title')}
        message={t('account.signOut.message')}
        confirmLabel={t('account.signOut.confirm')}
        sendRequest={signOutOfAccount}
      />
    </>
  );
}
