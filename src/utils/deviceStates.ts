import type { Thermostat, WarmUp } from '@/api/generated';

type Preheat = WarmUp & { dueAt: string };

export function getPreheat({ warmUp, powered }: Thermostat): Preheat | null {
  return powered && warmUp?.dueAt ? { ...warmUp, dueAt: warmUp.dueAt } : null;
}

export function isWindowPaused({ windowPause, powered }: Thermostat): boolean {
  return powered && windowPause !== null;
}

/** The setpoint that the device holds, which an open window caps and a preheat raises. */
export function getHeldSetpoint(thermostat: Thermostat): number | null {
  const heldState = thermostat.powered ? (thermostat.windowPause ?? getPreheat(thermostat)) : null;
  return heldState?.setpointC ?? thermostat.setpointC;
}
