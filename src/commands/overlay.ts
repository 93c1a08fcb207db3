import moment from 'moment';

import type { Thermostat } from '@/api/generated';

import type { CommandInput } from './commandInput';

type Overlay = Partial<Thermostat>;
type ModePayload = Extract<CommandInput, { kind: 'mode' }>['payload'];

const NO_OVERRIDE: Overlay = {
  manualSetpointC: null,
  manualFrom: null,
  manualUntil: null,
  manualReason: null,
  extendUntil: null,
  nextChange: null,
};

function createModeOverlay(thermostat: Thermostat, payload: ModePayload): Overlay {
  const { mode, manualFrom = null, manualUntil = null, manualReason = null } = payload;
  const autoOverlay: Overlay = { mode: 'auto', setpointC: thermostat.currentBand.setpointC };
  if (mode === 'auto') return { ...NO_OVERRIDE, ...autoOverlay, storedMode: mode };

  const setpointC = payload.setpointC ?? thermostat.setpointC;
  // Scheduling a setback does not end geo-away.
  const overlayBeforeStart = thermostat.mode === 'geoAway' ? {} : autoOverlay;
  return {
    ...NO_OVERRIDE,
    ...(manualFrom === null ? { mode, setpointC } : overlayBeforeStart),
    storedMode: mode,
    manualSetpointC: setpointC,
    manualFrom,
    manualUntil,
    manualReason,
  };
}

function createSetpointOverlay(thermostat: Thermostat, setpointC: number): Overlay {
  const isManual = thermostat.mode === 'tempManual' || thermostat.mode === 'permManual';
  return isManual
    ? { mode: thermostat.mode, setpointC, manualSetpointC: setpointC }
    : createModeOverlay(thermostat, { mode: 'tempManual', setpointC });
}

function createExtendOverlay(
  { currentBand, extensionMinutesLeft }: Thermostat,
  minutes: number,
): Overlay {
  const endsAt = moment(currentBand.endsAt).add(minutes, 'minutes').toISOString();
  return {
    currentBand: { ...currentBand, endsAt },
    extendUntil: endsAt,
    extensionMinutesLeft: Math.max(0, extensionMinutesLeft - minutes),
    nextChange: null,
  };
}

/**
 * Returns the values to show while `input` is pending. What only the server can compute, such as
 * `nextChange` or a default end time, is null until the result arrives.
 */
export function createOverlay(thermostat: Thermostat, { kind, payload }: CommandInput): Overlay {
  switch (kind) {
    case 'setpoint':
      return createSetpointOverlay(thermostat, payload.setpointC);
    case 'mode':
      return createModeOverlay(thermostat, payload);
    case 'extend':
      return createExtendOverlay(thermostat, payload.minutes);
    case 'power':
      return payload.powered ? payload : { ...payload, setpointC: null, nextChange: null };
    case 'offset':
    case 'eco':
    case 'preheat':
    case 'windowPause':
      return payload;
    case 'heatNow':
      return { windowPause: null };
    // Their screens show a draft, which must stay distinct from the saved value until it is acked.
    case 'program':
    case 'holiday':
    case 'cancelHoliday':
    case 'setback':
    case 'boost':
    case 'holidayPause':
    case 'dayProgram':
    case 'frostOnly':
    case 'endAction':
      return {};
  }
}

export function applyOverlays(thermostat: Thermostat, overlays: Overlay[]): Thermostat {
  const result = overlays.reduce<Thermostat>(
    (merged, overlay) => ({ ...merged, ...overlay }),
    thermostat,
  );
  if (result.offsetC === thermostat.offsetC || result.measuredRawC === null) return result;
  return { ...result, measuredC: result.measuredRawC + result.offsetC };
}
