import { createInvite, revokeInvite, type Invite } from '@/api/generated';
import { translate } from '@/localization/translate';
import { showToast } from '@/store/useToastStore';

export async function sendInvite(homeId: string, email: string): Promise<void> {
  await createInvite({ path: { homeId }, body: { email } });
  showToast({ tone: 'success', message: translate('sharing.form.sent', { email }) });
}

export async function revokeSentInvite({ id, homeId, email }: Invite): Promise<void> {
  await revokeInvite({ path: { homeId, inviteId: id } });
  showToast({ message: translate('sharing.invited.revoked', { email }) });
}
