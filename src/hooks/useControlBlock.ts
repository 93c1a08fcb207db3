import type { Thermostat } from '@/api/generated';
import { useTranslation } from '@/localization/useTranslation';

import { useIsConnected } from './useIsConnected';

export interface ControlBlock {
  reason: 'noConnection' | 'offline' | 'poweredOff';
  message: string;
}

function getBlockReason(
  thermostat: Thermostat,
  isConnected: boolean,
): ControlBlock['reason'] | null {
  if (!isConnected) return 'noConnection';
  if (!thermostat.online) return 'offline';
  return thermostat.powered ? null : 'poweredOff';
}

/** Returns why the heating controls are disabled, or null. Power stays enabled for `poweredOff`. */
export function useControlBlock(thermostat: Thermostat): ControlBlock | null {
  const t = useTranslation();
  const reason = getBlockReason(thermostat, useIsConnected());
  return reason && { reason, message: t(`commands.blocks.${reason}`) };
}
