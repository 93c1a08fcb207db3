import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactElement } from 'react';

import { removeMember, type Home, type Member } from '@/api/generated';
import { ConfirmRequestSheet } from '@/components/ConfirmRequestSheet/ConfirmRequestSheet';
import { TransferHomeSheet } from '@/components/TransferHomeSheet/TransferHomeSheet';
import { useSheetState, type SheetProps } from '@/hooks/useSheetState';
import { useTranslation } from '@/localization/useTranslation';
import { applyHome } from '@/store/useSnapshotStore';
import { showToast } from '@/store/useToastStore';
import { getMemberName } from '@/utils/members';

import { ActionsSheet } from './ActionsSheet';

interface MemberActionsSheetProps extends SheetProps {
  home: Home;
  member: Member;
}

export function MemberActionsSheet({
  home,
  member,
  ...sheetProps
}: MemberActionsSheetProps): ReactElement {
  const t = useTranslation();
  const transferSheet = useSheetState();
  const removalSheet = useSheetState();
  const memberName = getMemberName(member);

  async function removeFromHome(): Promise<void> {
    const { data } = await removeMember({ path: { homeId: home.id, userId: member.userId } });
    applyHome(data);
    showToast({ message: t('sharing.remove.done', { member: memberName }) });
  }

  return (
    <>
      <ActionsSheet
        {...sheetProps}
        title={memberName}
        actions={[
          {
            icon: ArrowRightLeft,
            title: t('sharing.transfer.action'),
            onPress: transferSheet.open,
          },
          {
            icon: UserMinus,
            title: t('sharing.remove.action'),
            destructive: true,
            onPress: removalSheet.open,
          },
        ]}
      />
      <TransferHomeSheet
        key={transferSheet.key}
        {...transferSheet.props}
        home={home}
        preselectedUserId={member.userId}
      />
      <ConfirmRequestSheet
        {...removalSheet.props}
        destructive
        title={t('sharing.remove.title', { member: memberName })}
        message={t('sharing.remove.message', { home: home.name })}
        confirmLabel={t('sharing.remove.action')}
        sendRequest={removeFromHome}
      />
    </>
  );
}
