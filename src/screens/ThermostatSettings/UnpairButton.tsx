import { router } from 'expo-router';

import { unpairThermostat, type Thermostat } from '@/api/generated';
import { ActionButton } from '@/components/ActionButton/ActionButton';
import { ConfirmRequestSheet } from '@/components/ConfirmRequestSheet/ConfirmRequestSheet';
import { useConnectionBlock } from '@/hooks/useConnectionBlock';
import { useSheetState } from '@/hooks/useSheetState';
import { useTranslation } from '@/localization/useTranslation';
import { removeThermostat } from '@/store/useSnapshotStore';
import { showToast } from '@/store/useToastStore';

export function UnpairButton({ thermostat: { id, name, online } }: { thermostat: Thermostat }) {
  const t = useTranslation();
  const connectionBlock = useConnectionBlock();
  const sheet = useSheetState();

  async function requestUnpairing() {
    await unpairThermostat({ path: { thermostatId: id } });
    removeThermostat(id);
    router.dismissTo('/');
    showToast({ tone: 'success', message: t('settings.unpair.done', { name }) });
  }

  return (
    <>
      <ActionButton
        label={t('settings.unpair.action')}
        variant="dangerText"
        onPress={sheet.open}
        {...connectionBlock}
      />
      <ConfirmRequestSheet
        {...sheet.props}
        title={t('settings.unpair.title', { name })}
        message={t(online ? 'settings.unpair.message' : 'settings.unpair.offlineMessage')}
        confirmLabel={t('settings.unpair.confirm')}
        destructive
        sendRequest={requestUnpairing}
      />
    </>
  );
}
