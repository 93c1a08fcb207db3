import type { ReactElement } from 'react';

import type { Action, Thermostat } from '@/api/generated';
import type { OpenActionSheet } from '@/components/ActionSheets/useActionSheets';
import type { LoadedThermostat } from '@/components/ThermostatLoader/ThermostatLoader';
import { useTranslation } from '@/localization/useTranslation';
import { getActionName } from '@/utils/actionAppearance';

import { useCommandControls } from '../useHeatingControls';
import { StatusPanel } from './StatusPanel';
import { useStatusText } from './useStatusText';

/** Returns the action that determines the setpoint now. Under a holiday pause, the mode does. */
export function getStatusAction({ powered, activeAction }: Thermostat): Action | null {
  return powered && activeAction?.kind !== 'holidayPause' ? activeAction : null;
}

interface ActionStatusProps extends LoadedThermostat {
  action: Action;
  openSheet: OpenActionSheet;
}

export function ActionStatus({ action, openSheet, ...props }: ActionStatusProps): ReactElement {
  const t = useTranslation();
  const controls = useCommandControls(props.thermostat);
  const { title, nextChange } = useStatusText(props, action.endAt);
  const name = t(`actions.names.${getActionName(action)}`);
  const isHoliday = action.kind === 'holiday';
  const isEditable = action.kind === 'setback' || action.kind === 'boost';

  return (
    <StatusPanel
      title={action.endAt ? title : t('detail.status.permanent', { temperature: title })}
      details={[name, action.holidayAction === 'off' ? t('actions.noFrostProtection') : nextChange]}
      editAction={
        isEditable
          ? { ...controls, label: t('actions.edit'), onPress: () => openSheet('edit', action) }
          : undefined
      }
      action={{
        ...controls,
        variant: 'outline',
        label: t(isHoliday ? 'holiday.cancel' : 'actions.endNow'),
        onPress: () => openSheet('end', action),
      }}
    />
  );
}
