import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactElement } from 'react';

import { receivedInvitesQuery } from '@/api/inviteQueries';
import { IconButton } from '@/components/IconButton/IconButton';
import { useTranslation } from '@/localization/useTranslation';

export function InvitesButton(): ReactElement | null {
  const t = useTranslation();
  const count = useQuery(receivedInvitesQuery).data?.length ?? 0;
  if (count === 0) return null;

  return (
    <IconButton
      icon={Inbox}
      label={t('invites.buttonLabel', { count })}
      badgeCount={count}
      onPress={() => router.navigate('/invites')}
    />
  );
}
