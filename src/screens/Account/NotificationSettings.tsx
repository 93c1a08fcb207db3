import BellOff from 'lucide-react-native/icons/bell-off';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';

import type { NotificationSwitches } from '@/api/generated';
import { zNotificationSwitches } from '@/api/generated/zod.gen';
import { ListRow } from '@/components/ListRow/ListRow';
import { SectionTitle } from '@/components/SectionTitle/SectionTitle';
import { SurfacePanel } from '@/components/SurfacePanel/SurfacePanel';
import { SwitchRow } from '@/components/SwitchRow/SwitchRow';
import { useAccountMutation } from '@/hooks/useAccountMutation';
import { useConnectionBlock } from '@/hooks/useConnectionBlock';
import { useTranslation } from '@/localization/useTranslation';
import { getServices } from '@/services/services';
import { showErrorToast } from '@/store/showErrorToast';
import { usePushStore } from '@/store/usePushStore';

const NOTIFICATION_KINDS = zNotificationSwitches.keyof().options;

export function NotificationSettings({
  switches,
}: {
  switches: NotificationSwitches;
}): ReactElement {
  const t = useTranslation();
  const isPushUnavailable = usePushStore((state) => state.isUnavailable);
  const isUnsupportedByServer = usePushStore((state) => state.isUnsupportedByServer);

  return (
    <>
      <SectionTitle title={t('account.notifications.title')} />
      <SurfacePanel>
        {NOTIFICATION_KINDS.map((kind) => (
          <NotificationRow key={kind} kind={kind} savedValue={switches[kind]} />
        ))}
        {isUnsupportedByServer && (
          <ListRow
            icon={Mail}
            title={t('server.noPush.title')}
            subtitle={t('server.noPush.detail')}
          />
        )}
        {isPushUnavailable && !isUnsupportedByServer && (
          <ListRow
            icon={BellOff}
            title={t('account.notifications.unavailable')}
            subtitle={t('account.notifications.checkSettings')}
            onPress={() => getServices().push.openSettings()}
          />
        )}
      </SurfacePanel>
    </>
  );
}

interface NotificationRowProps {
  kind: keyof NotificationSwitches;
  savedValue: boolean;
}

function NotificationRow({ kind, savedValue }: NotificationRowProps): ReactElement {
  const t = useTranslation();
  const connectionBlock = useConnectionBlock();
  const { mutate, isPending, variables } = useAccountMutation();
  const pendingValue = isPending ? variables.notifications?.[kind] : undefined;
  const label = t(`account.notifications.kinds.${kind}`);

  function saveValue(value: boolean): void {
    mutate({ notifications: { [kind]: value } }, { onError: showErrorToast });
  }

  return (
    <SwitchRow
      label={label}
      value={pendingValue ?? savedValue}
      onChange={saveValue}
      {...connectionBlock}
    />
  );
}
