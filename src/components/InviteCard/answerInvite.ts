import { acceptInvite, declineInvite, type ReceivedInvite } from '@/api/generated';
import { translate } from '@/localization/translate';
import { applyHome, selectHome } from '@/store/useSnapshotStore';
import { showToast } from '@/store/useToastStore';
import { refreshSnapshot } from '@/sync/refreshSnapshot';

export async function acceptReceivedInvite(invite: ReceivedInvite): Promise<void> {
  const { data: home } = await acceptInvite({ path: { inviteId: invite.id } });
  // The response has no thermostats, and the home must not appear empty while they load.
  await refreshSnapshot();
  applyHome(home);
  selectHome(home.id);
  showToast({ tone: 'success', message: translate('invites.accepted', { home: home.name }) });
}

export async function declineReceivedInvite(invite: ReceivedInvite): Promise<void> {
  await declineInvite({ path: { inviteId: invite.id } });
  showToast({ message: translate('invites.declined', { home: invite.homeName }) });
}
