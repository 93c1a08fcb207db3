import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';

import type { Home, Member } from '@/api/generated';
import { AppIcon } from '@/components/AppIcon/AppIcon';
import { Avatar } from '@/components/Avatar/Avatar';
import { ListRow } from '@/components/ListRow/ListRow';
import { StatusBadge } from '@/components/StatusBadge/StatusBadge';
import { useConnectionBlock } from '@/hooks/useConnectionBlock';
import { useIsOwner } from '@/hooks/useIsOwner';
import { useSheetState } from '@/hooks/useSheetState';
import { useTranslation } from '@/localization/useTranslation';
import { useSessionStore } from '@/store/useSessionStore';
import { getMemberName } from '@/utils/members';

import { MemberActionsSheet } from './MemberActionsSheet';

export function MemberRow({ home, member }: { home: Home; member: Member }): ReactElement {
  const t = useTranslation();
  const isCurrentUser = useSessionStore(({ account }) => account?.id === member.userId);
  const isEditable = useIsOwner(home) && !isCurrentUser;
  const connectionBlock = useConnectionBlock();
  const actionsSheet = useSheetState();

  const role = t(`sharing.roles.${member.role}`);
  const title = isCurrentUser ? t('common.you') : getMemberName(member);
  const email = title === member.email ? undefined : member.email;
  const avatar = <Avatar name={getMemberName(member)} />;

  return (
    <>
      {isEditable ? (
        <ListRow
          leading={avatar}
          title={title}
          subtitle={email ? `${role} · ${email}` : role}
          trailing={<AppIcon icon={Ellipsis} color="textMuted" />}
          onPress={actionsSheet.open}
          {...connectionBlock}
        />
      ) : (
        <ListRow
          leading={avatar}
          title={title}
          subtitle={email}
          trailing={<StatusBadge label={role} />}
        />
      )}
      <MemberActionsSheet {...actionsSheet.props} home={home} member={member} />
    </>
  );
}
