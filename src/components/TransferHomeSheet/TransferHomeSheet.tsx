import { useState, type ReactElement } from 'react';

import { transferHome, type Home } from '@/api/generated';
import { Avatar } from '@/components/Avatar/Avatar';
import { ConfirmRequestSheet } from '@/components/ConfirmRequestSheet/ConfirmRequestSheet';
import { ListRow } from '@/components/ListRow/ListRow';
import { SurfacePanel } from '@/components/SurfacePanel/SurfacePanel';
import type { SheetProps } from '@/hooks/useSheetState';
import { useTranslation } from '@/localization/useTranslation';
import { applyHome } from '@/store/useSnapshotStore';
import { showToast } from '@/store/useToastStore';
import { getMemberName, listNonOwners } from '@/utils/members';

interface TransferHomeSheetProps extends SheetProps {
  home: Home;
  preselectedUserId?: string;
}

export function TransferHomeSheet({
  home,
  preselectedUserId,
  ...sheetProps
}: TransferHomeSheetProps): ReactElement {
  const t = useTranslation();
  const [selectedUserId, setSelectedUserId] = useState(preselectedUserId);
  const candidates = listNonOwners(home);
  const newOwner = candidates.find(({ userId }) => userId === selectedUserId);

  async function transferToNewOwner(): Promise<void> {
    if (!newOwner) return;
    const body = { newOwnerId: newOwner.userId };
    const { data } = await transferHome({ path: { homeId: home.id }, body });
    applyHome(data);
    showToast({
      tone: 'success',
      message: t('sharing.transfer.done', { member: getMemberName(newOwner), home: home.name }),
    });
  }

  return (
    <ConfirmRequestSheet
      {...sheetProps}
      title={t('sharing.transfer.newOwner')}
      message={t('sharing.transfer.message', { home: home.name })}
      confirmLabel={t('sharing.transfer.action')}
      disabled={!newOwner}
      disabledReason={t('sharing.transfer.chooseOwner')}
      sendRequest={transferToNewOwner}
    >
      <SurfacePanel role="radiogroup" aria-label={t('sharing.transfer.newOwner')}>
        {candidates.map((member) => (
          <ListRow
            key={member.userId}
            leading={<Avatar name={getMemberName(member)} />}
            title={getMemberName(member)}
            subtitle={member.displayName && member.email}
            checked={member === newOwner}
            onPress={() => setSelectedUserId(member.userId)}
          />
        ))}
      </SurfacePanel>
    </ConfirmRequestSheet>
  );
}
