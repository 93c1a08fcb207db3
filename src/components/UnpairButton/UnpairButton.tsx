import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { unpairThermostat, type Thermostat } from '@/api/generated';
import { LIMITS } from '@/api/limits';
import { ActionButton } from '@/components/ActionButton/ActionButton';
import { AppText } from '@/components/AppText/AppText';
import { ConfirmRequestSheet } from '@/components/ConfirmRequestSheet/ConfirmRequestSheet';
import { useConnectionBlock } from '@/hooks/useConnectionBlock';
import { useFormatters } from '@/hooks/useFormatters';
import { useSheetState } from '@/hooks/useSheetState';
import { useThermostatBridge } from '@/hooks/useThermostatBridge';
import { useTranslation } from '@/localization/useTranslation';
import { removeThermostat } from '@/store/useSnapshotStore';
import { showToast } from '@/store/useToastStore';

interface UnpairButtonProps {
  thermostat: Thermostat;
  /** Where to go once the thermostat is gone. */
  exitRoute?: `/${string}`;
}

/** Unpairs a wall thermostat, or removes a bridge's room, after saying what each will do. */
export function UnpairButton({ thermostat, exitRoute = '/' }: UnpairButtonProps): ReactElement {
  const { id, name, online } = thermostat;
  const t = useTranslation();
  const format = useFormatters();
  const connectionBlock = useConnectionBlock();
  const sheet = useSheetState();
  const bridge = useThermostatBridge(thermostat);

  const texts = bridge
    ? {
        action: t('rooms.remove.action'),
        title: t('rooms.remove.title', { name }),
        message: t('rooms.remove.message', {
          temperature: format.formatCompactDegrees(LIMITS.releasedValveSetpointC),
        }),
        confirm: t('rooms.remove.confirm'),
        done: t('rooms.remove.done', { name }),
      }
    : {
        action: t('settings.unpair.action'),
        title: t('settings.unpair.title', { name }),
        message: t(online ? 'settings.unpair.message' : 'settings.unpair.offlineMessage'),
        confirm: t('settings.unpair.confirm'),
        done: t('settings.unpair.done', { name }),
      };

  async function requestUnpairing(): Promise<void> {
    await unpairThermostat({ path: { thermostatId: id } });
    removeThermostat(id);
    router.dismissTo(exitRoute);
    showToast({ tone: 'success', message: texts.done });
  }

  return (
    <>
      <ActionButton
        label={texts.action}
        variant="dangerText"
        // Until the bridge has loaded, the confirmation could be the wrong one.
        loading={bridge === undefined && !connectionBlock.disabled}
        onPress={sheet.open}
        {...connectionBlock}
      />
      <ConfirmRequestSheet
        {...sheet.props}
        title={texts.title}
        message={texts.message}
        confirmLabel={texts.confirm}
        destructive
        sendRequest={requestUnpairing}
      >
        {bridge?.online === false && (
          <AppText color="warning">{t('bridge.remove.offline')}</AppText>
        )}
      </ConfirmRequestSheet>
    </>
  );
}
