import type { ReactElement } from 'react';

import { deleteHome, leaveHome, type Home } from '@/api/generated';
import { AppText } from '@/components/AppText/AppText';
import { BridgeRemovalNote } from '@/components/BridgeRemovalNote/BridgeRemovalNote';
import { ConfirmRequestSheet } from '@/components/ConfirmRequestSheet/ConfirmRequestSheet';
import { useHomeThermostats } from '@/hooks/useHomeThermostats';
import type { SheetProps } from '@/hooks/useSheetState';
import { useTranslation } from '@/localization/useTranslation';
import { removeHome } from '@/store/useSnapshotStore';
import { showToast } from '@/store/useToastStore';

const REQUESTS_BY_ACTION = { leave: leaveHome, delete: deleteHome };

interface HomeRemovalSheetProps extends SheetProps {
  home: Home;
  action: keyof typeof REQUESTS_BY_ACTION;
}

export function HomeRemovalSheet({
  home,
  action,
  ...sheetProps
}: HomeRemovalSheetProps): ReactElement {
  const t = useTranslation();
  const hasOfflineThermostat = useHomeThermostats(home.id).some(({ online }) => !online);

  async function sendRequest(): Promise<void> {
    await REQUESTS_BY_ACTION[action]({ path: { homeId: home.id } });
    removeHome(home.id);
    showToast({ message: t(`homeMenu.${action}.done`, { home: home.name }) });
  }

  return (
    <ConfirmRequestSheet
      {...sheetProps}
      destructive
      title={t(`homeMenu.${action}.title`, { home: home.name })}
      message={t(`homeMenu.${action}.message`)}
      confirmLabel={t(`homeMenu.${action}.action`)}
      sendRequest={sendRequest}
    >
      {action === 'delete' && home.bridge && <BridgeRemovalNote bridge={home.bridge} />}
      {action === 'delete' && hasOfflineThermostat && (
        <AppText color="warning">{t('homeMenu.delete.offlineNote')}</AppText>
      )}
    </ConfirmRequestSheet>
  );
}
