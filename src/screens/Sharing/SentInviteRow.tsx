import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Mail from 'lucide-react-native/icons/mail';
import MailX from 'lucide-react-native/icons/mail-x';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Invite } from '@/api/generated';
import { ActionButton } from '@/components/ActionButton/ActionButton';
import { AppIcon } from '@/components/AppIcon/AppIcon';
import { Avatar } from '@/components/Avatar/Avatar';
import { ListRow } from '@/components/ListRow/ListRow';
import { useConnectionBlock } from '@/hooks/useConnectionBlock';
import { useInviteExpiry } from '@/hooks/useInviteExpiry';
import { useInviteMutation } from '@/hooks/useInviteMutation';
import { useSheetState } from '@/hooks/useSheetState';
import { useTranslation } from '@/localization/useTranslation';

import { ActionsSheet } from './ActionsSheet';
import { revokeSentInvite, sendInvite } from './inviteRequests';
import { styles } from './SentInviteRow.styles';

const MAIL_STATUS_COLORS = {
  sending: 'textMuted',
  sent: 'textMuted',
  delayed: 'warning',
  refused: 'danger',
} as const;

export function SentInviteRow({ invite }: { invite: Invite }): ReactElement {
  return invite.status === 'pending' ? (
    <PendingInviteRow invite={invite} />
  ) : (
    <InactiveInviteRow invite={invite} />
  );
}

function PendingInviteRow({ invite }: { invite: Invite }): ReactElement {
  const t = useTranslation();
  const { mailStatus } = invite;
  const expiry = useInviteExpiry(invite.expiresAt);
  const connectionBlock = useConnectionBlock();
  const revocation = useInviteMutation(() => revokeSentInvite(invite));

  return (
    <ListRow
      leading={<Avatar icon={mailStatus === 'refused' ? MailX : Mail} />}
      title={invite.email}
      showFullTitle
      subtitle={mailStatus === 'sent' ? expiry : t(`sharing.invited.mail.${mailStatus}`)}
      subtitleColor={MAIL_STATUS_COLORS[mailStatus]}
      trailing={
        <View style={styles.revokeButton}>
          <ActionButton
            compact
            variant="dangerText"
            label={t('sharing.invited.revoke')}
            accessibilityLabel={t('sharing.invited.revokeLabel', { email: invite.email })}
            loading={revocation.isPending}
            onPress={revocation.mutate}
            {...connectionBlock}
          />
        </View>
      }
    />
  );
}

function InactiveInviteRow({ invite }: { invite: Invite }): ReactElement {
  const t = useTranslation();
  const { disabled, disabledReason } = useConnectionBlock();
  const actionsSheet = useSheetState();
  const renewal = useInviteMutation(() => sendInvite(invite.homeId, invite.email));
  const revocation = useInviteMutation(() => revokeSentInvite(invite));

  return (
    <>
      <ListRow
        leading={<Avatar icon={MailX} />}
        title={invite.email}
        showFullTitle
        subtitle={t(
          invite.status === 'declined' ? 'sharing.invited.declined' : 'sharing.invited.expired',
        )}
        trailing={<AppIcon icon={Ellipsis} color="textMuted" />}
        disabled={disabled || renewal.isPending || revocation.isPending}
        disabledReason={disabledReason}
        onPress={actionsSheet.open}
      />
      <ActionsSheet
        {...actionsSheet.props}
        title={invite.email}
        actions={[
          { icon: Mail, title: t('sharing.invited.resend'), onPress: renewal.mutate },
          {
            icon: Trash,
            title: t('sharing.invited.dismiss'),
            destructive: true,
            onPress: revocation.mutate,
          },
        ]}
      />
    </>
  );
}
