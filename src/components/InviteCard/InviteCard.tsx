import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ReceivedInvite } from '@/api/generated';
import { ActionButton } from '@/components/ActionButton/ActionButton';
import { AppText } from '@/components/AppText/AppText';
import { GradientPanel } from '@/components/GradientPanel/GradientPanel';
import { StatusBadge } from '@/components/StatusBadge/StatusBadge';
import { useConnectionBlock } from '@/hooks/useConnectionBlock';
import { useInviteExpiry } from '@/hooks/useInviteExpiry';
import { useInviteMutation } from '@/hooks/useInviteMutation';
import { useTranslation } from '@/localization/useTranslation';

import { acceptReceivedInvite, declineReceivedInvite } from './answerInvite';
import { styles } from './InviteCard.styles';

interface InviteCardProps {
  invite: ReceivedInvite;
  onAccepted?: () => void;
}

export function InviteCard({ invite, onAccepted }: InviteCardProps): ReactElement {
  const t = useTranslation();
  const expiry = useInviteExpiry(invite.expiresAt);
  const { disabled, disabledReason } = useConnectionBlock();
  const acceptRequest = useInviteMutation(() => acceptReceivedInvite(invite).then(onAccepted));
  const declineRequest = useInviteMutation(() => declineReceivedInvite(invite));
  const { homeName: home, ownerDisplayName: name, ownerEmail: email } = invite;
  const owner = name ? t('invites.namedOwner', { name, email }) : email;

  return (
    <GradientPanel gradient="idle" style={styles.card}>
      <View style={styles.header}>
        <StatusBadge icon={Mail} label={t('invites.badge')} />
        <AppText variant="caption">{expiry}</AppText>
      </View>
      <AppText role="heading" variant="title">
        {home}
      </AppText>
      <AppText variant="secondary">{t('invites.invitedBy', { owner })}</AppText>
      <View style={styles.actions}>
        <View style={styles.action}>
          <ActionButton
            variant="outline"
            label={t('invites.decline')}
            accessibilityLabel={t('invites.declineLabel', { home })}
            loading={declineRequest.isPending}
            disabled={disabled || acceptRequest.isPending}
            disabledReason={disabledReason}
            onPress={declineRequest.mutate}
          />
        </View>
        <View style={styles.action}>
          <ActionButton
            variant="light"
            label={t('invites.accept')}
            accessibilityLabel={t('invites.acceptLabel', { home })}
            loading={acceptRequest.isPending}
            disabled={disabled || declineRequest.isPending}
            disabledReason={disabledReason}
            onPress={acceptRequest.mutate}
          />
        </View>
      </View>
    </GradientPanel>
  );
}
