import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { receivedInvitesQuery } from '@/api/inviteQueries';
import { InviteCard } from '@/components/InviteCard/InviteCard';

/** The pending invites, for a home list with no thermostats. It renders nothing without any. */
export function InviteOffer(): ReactNode {
  const { data: invites } = useQuery(receivedInvitesQuery);
  return invites?.map((invite) => <InviteCard key={invite.id} invite={invite} />);
}
