import type { Thermostat } from '@/api/generated';
import type { DisabledProps } from '@/components/PressableSurface/PressableSurface';
import { useControlBlock } from '@/hooks/useControlBlock';
import { useTranslation } from '@/localization/useTranslation';

/** A holiday locks the setpoint, except during a boost, which a step then changes. */
export function isSetpointLocked({ mode, activeAction }: Thermostat): boolean {
  return mode === 'holiday' && activeAction?.kind !== 'boost';
}

/** Returns the props that disable a control, with the reason, while no command can be sent. */
export function useCommandControls(thermostat: Thermostat): DisabledProps {
  const block = useControlBlock(thermostat);
  return { disabled: block !== null, disabledReason: block?.message };
}

function useLockableControls(thermostat: Thermostat, isLocked: boolean): DisabledProps {
  const t = useTranslation();
  const controls = useCommandControls(thermostat);
  if (controls.disabled || !isLocked) return controls;
  return { disabled: true, disabledReason: t('detail.holiday.blocked') };
}

/** For the mode and extension controls. */
export function useHeatingControls(thermostat: Thermostat): DisabledProps {
  return useLockableControls(thermostat, thermostat.mode === 'holiday');
}

/** For the dial and the stepper. */
export function useSetpointControls(thermostat: Thermostat): DisabledProps {
  const t = useTranslation();
  const controls = useLockableControls(thermostat, isSetpointLocked(thermostat));
  // A step from the paused 5 °C would leave the room cold after the window has closed.
  const isPaused = !controls.disabled && thermostat.windowPause !== null;
  return isPaused ? { disabled: true, disabledReason: t('room.windowOpen') } : controls;
}
