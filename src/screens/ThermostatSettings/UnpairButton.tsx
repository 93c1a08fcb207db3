import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';

import { unpairThermostat, type Thermostat } from '@/api/generated';
import { getErrorMessage } from '@/api/getErrorMessage';
import { ActionButton } from '@/components/ActionButton/ActionButton';
import { ConfirmSheet } from '@/components/ConfirmSheet/ConfirmSheet';
import { useConnectionBlock } from '@/hooks/useConnectionBlock';
import { useSheetState } from '@/hooks/useSheetState';
import { useTranslation } from '@/localization/useTranslation';
import { removeThermostat } from '@/store/useSnapshotStore';
import { showToast } from '@/store/useToastStore';

export function UnpairButton({ thermostat: { id, name } }: { thermostat: Thermostat }) {
  const t = useTranslation();
  const connectionBlock = useConnectionBlock();
  const sheet = useSheetState();
  const unpair = useMutation({
    mutationFn: () => unpairThermostat({ path: { thermostatId: id } }),
    onSuccess: () => {
      removeThermostat(id);
      router.dismissTo('/');
      showToast({ tone: 'success', message: t('settings.unpair.done', { name }) });
    },
  });

  function openSheet() {
    unpair.reset();
    sheet.open();
  }

  return (
    <>
      <ActionButton
        label={t('settings.unpair.action')}
        variant="dangerText"
        onPress={openSheet}
        {...connectionBlock}
      />
      <ConfirmSheet
        {...sheet.props}
        title={t('settings.unpair.title', { name })}
        message={t('settings.unpair.message')}
        confirmLabel={t('settings.unpair.confirm')}
        destructive
        loading={unpair.isPending}
        error={unpair.error ? getErrorMessage(unpair.error) : undefined}
        onConfirm={unpair.mutate}
      />
    </>
  );
}
