import { useMutation, useQuery } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react-native';
import KeyRound from 'lucide-react-native/icons/key-round';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Trash from 'lucide-react-native/icons/trash';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactNode } from 'react';

import { dismissNotice, type Notice } from '@/api/generated';
import { noticesQuery, refreshNotices } from '@/api/noticeQueries';
import { ActionButton } from '@/components/ActionButton/ActionButton';
import { NoticeBanner } from '@/components/NoticeBanner/NoticeBanner';
import { useCollapsedList } from '@/hooks/useCollapsedList';
import { useConnectionBlock } from '@/hooks/useConnectionBlock';
import { useTranslation } from '@/localization/useTranslation';
import { showErrorToast } from '@/store/showErrorToast';
import { useSessionStore } from '@/store/useSessionStore';
import { getMemberName } from '@/utils/members';

const ECO_ENDED = { icon: MapPinOff, title: 'ecoEnded' } as const;
const APPEARANCES = {
  membershipRemoved: { icon: UserMinus, title: 'membershipRemoved' },
  homeDeleted: { icon: Trash, title: 'homeDeleted' },
  ownershipReceived: { icon: KeyRound, title: 'ownershipReceived' },
  participationEnded: ECO_ENDED,
  locationOff: ECO_ENDED,
  presenceExpired: ECO_ENDED,
} as const satisfies Record<Notice['kind'], { icon: LucideIcon; title: string }>;

function MemberNotice({ notice }: { notice: Notice }): ReactNode {
  const t = useTranslation();
  const connectionBlock = useConnectionBlock();
  const accountId = useSessionStore(({ account }) => account?.id);
  const dismissal = useMutation({
    mutationFn: () => dismissNotice({ path: { noticeId: notice.id } }),
    onSuccess: refreshNotices,
    onError: showErrorToast,
  });
  if (dismissal.isPending || dismissal.isSuccess) return null;

  function getParticipantName({ participant }: Notice): string {
    if (!participant) return t('history.activity.sources.formerMember');
    return participant.id === accountId ? t('common.you') : getMemberName(participant);
  }

  const { icon, title } = APPEARANCES[notice.kind];
  return (
    <NoticeBanner
      icon={icon}
      title={t(`notices.titles.${title}`, { home: notice.homeName })}
      message={t(`notices.messages.${notice.kind}`, { member: getParticipantName(notice) })}
      action={{
        label: t('notices.dismiss'),
        onPress: () => dismissal.mutate(),
        ...connectionBlock,
      }}
    />
  );
}

/** What happened to any of the user's homes, shown until it is dismissed. */
export function MemberNotices(): ReactNode {
  const { data: notices = [] } = useQuery(noticesQuery);
  const { visibleItems, expandButton } = useCollapsedList(notices);
  return (
    <>
      {visibleItems.map((notice) => (
        <MemberNotice key={notice.id} notice={notice} />
      ))}
      {expandButton && <ActionButton compact variant="outline" {...expandButton} />}
    </>
  );
}
