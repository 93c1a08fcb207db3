import { Fragment, type ReactElement } from 'react';

import { deleteAccount, type OwnedHomeDecision } from '@/api/generated';
import { ActionButton } from '@/components/ActionButton/ActionButton';
import { AppText } from '@/components/AppText/AppText';
import { BridgeRemovalNote } from '@/components/BridgeRemovalNote/BridgeRemovalNote';
import { ConfirmRequestSheet } from '@/components/ConfirmRequestSheet/ConfirmRequestSheet';
import { SectionTitle } from '@/components/SectionTitle/SectionTitle';
import { useConnectionBlock } from '@/hooks/useConnectionBlock';
import { useOwnedHomes } from '@/hooks/useOwnedHomes';
import { useSheetState } from '@/hooks/useSheetState';
import { useTranslation } from '@/localization/useTranslation';
import { endSessionAfter } from '@/session/signOut';
import { showToast } from '@/store/useToastStore';

interface DeleteAccountButtonProps {
  email: string;
  decisions: OwnedHomeDecision[];
  hasUndecidedHomes: boolean;
}

export function DeleteAccountButton({
  email,
  decisions,
  hasUndecidedHomes,
}: DeleteAccountButtonProps): ReactElement {
  const t = useTranslation();
  const connectionBlock = useConnectionBlock();
  const confirmation = useSheetState();
  const deletedHomes = useOwnedHomes().filter(
    ({ id }) => !decisions.some(({ homeId, newOwnerId }) => homeId === id && newOwnerId),
  );
  const disabledReason = hasUndecidedHomes
    ? t('errors.codes.owned_home_undecided')
    : connectionBlock.disabledReason;

  async function deleteAndSignOut(): Promise<void> {
    await endSessionAfter(deleteAccount({ body: { ownedHomes: decisions } }));
    showToast({ message: t('account.deletion.done') });
  }

  return (
    <>
      {disabledReason !== undefined && (
        <AppText variant="secondary" color="textMuted" align="center">
          {disabledReason}
        </AppText>
      )}
      <ActionButton
        variant="danger"
        label={t('account.deletion.action')}
        disabled={disabledReason !== undefined}
        disabledReason={disabledReason}
        onPress={confirmation.open}
      />
      <ConfirmRequestSheet
        {...confirmation.props}
        destructive
        title={t('account.deletion.confirmTitle')}
        message={t('account.deletion.confirmMessage', { email })}
        confirmLabel={t('account.deletion.confirm')}
        sendRequest={deleteAndSignOut}
      >
        {deletedHomes.map(
          ({ id, name, bridge }) =>
            bridge && (
              <Fragment key={id}>
                <SectionTitle title={name} />
                <BridgeRemovalNote bridge={bridge} />
              </Fragment>
            ),
        )}
      </ConfirmRequestSheet>
    </>
  );
}
