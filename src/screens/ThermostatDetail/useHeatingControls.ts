import type { Thermostat } from '@/api/generated';
import type { DisabledProps } from '@/components/PressableSurface/PressableSurface';
import { useControlBlock } from '@/hooks/useControlBlock';
import { useTranslation } from '@/localization/useTranslation';

/** Returns the props that disable the mode, setpoint and extension controls, with the reason. */
export function useHeatingControls(thermostat: Thermostat): DisabledProps {
  const t = useTranslation();
  const block = useControlBlock(thermostat);
  if (block) return { disabled: true, disabledReason: block.message };
  if (thermostat.mode === 'holiday')
    return { disabled: true, disabledReason: t('detail.holiday.blocked') };
  return { disabled: false };
}
