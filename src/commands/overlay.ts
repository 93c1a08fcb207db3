import moment from 'moment';

import type { Action, Thermostat } from '@/api/generated';
import { LIMITS } from '@/api/limits';
import { fitSetpointToRange } from '@/utils/setpointRange';

import type { CommandInput } from './commandInput';

type Overlay = Partial<Thermostat>;
type ModePayload = Extract<CommandInput, { kind: 'mode' }>['payload'];
type ActionInput = Extract<CommandInput, { kind: 'setback' | 'boost' }>;

const AUTO_FIELDS: Overlay = {
  manualSetpointC: null,
  manualFrom: null,
  manualUntil: null,
  manualReason: null,
  extendUntil: null,
  nextChange: null,
};

function removeActions(thermostat: Thermostat, isRemoved: (action: Action) => boolean): Overlay {
  const { actions, activeAction } = thermostat;
  return {
    actions: actions.filter((action) => !isRemoved(action)),
    activeAction: activeAction && isRemoved(activeAction) ? null : activeAction,
  };
}

function isEndedByModeChange({ kind, status }: Action): boolean {
  return status === 'running' && ['setback', 'boost', 'frostOnly'].includes(kind);
}

function createModeOverlay(thermostat: Thermostat, payload: ModePayload): Overlay {
  const { mode, manualUntil = null } = payload;
  const overlay = {
    ...AUTO_FIELDS,
    ...removeActions(thermostat, isEndedByModeChange),
    mode,
    storedMode: mode,
  };
  if (mode === 'auto') return { ...overlay, setpointC: getProgramSetpoint(thermostat) };
  const setpointC = payload.setpointC ?? thermostat.setpointC;
  return { ...overlay, setpointC, manualSetpointC: setpointC, manualUntil };
}

/** Returns the setpoint of the band that is in force without an extension. */
function getProgramSetpoint({ asOf, todayBands, currentBand }: Thermostat): number {
  return (todayBands.find(({ endsAt }) => moment(asOf).isBefore(endsAt)) ?? currentBand).setpointC;
}

function createSetpointOverlay(thermostat: Thermostat, setpointC: number): Overlay {
  const { mode, storedMode, holiday, manualUntil, actions } = thermostat;
  if (mode === 'holiday') {
    const antifreezeC = holiday?.action === 'antifreeze' ? holiday.antifreezeC : setpointC;
    return { setpointC: Math.max(setpointC, antifreezeC), nextChange: null };
  }
  // During a setback, manualUntil is the end of that setback.
  const hasSetback = actions.some(({ kind, status }) => kind === 'setback' && status === 'running');
  const keepsEnd = storedMode === 'tempManual' && !hasSetback;
  return createModeOverlay(thermostat, {
    mode: storedMode === 'auto' ? 'tempManual' : storedMode,
    setpointC,
    manualUntil: (keepsEnd && manualUntil) || undefined,
  });
}

/** Shows the server's preview, which holds for a new action that starts now at its default. */
function createActionOverlay(thermostat: Thermostat, { kind, payload }: ActionInput): Overlay {
  const preview = thermostat.previews?.[kind];
  const proposal = kind === 'boost' ? thermostat.boost : thermostat.leavingEarly;
  const isDefault = (payload.setpointC ?? proposal?.setpointC) === proposal?.setpointC;
  const isPreviewed = isDefault && !payload.startAt && !payload.actionId;
  if (!preview || !isPreviewed || payload.reason === 'keepWarm') return {};
  return { setpointC: preview.setpointC, nextChange: null };
}

function createFrostOnlyOverlay(thermostat: Thermostat): Overlay {
  const setpointC = fitSetpointToRange(LIMITS.frostOnlySetpointC, thermostat.setpointRange);
  return {
    ...createModeOverlay(thermostat, { mode: 'permManual', setpointC }),
    activeAction: null,
  };
}

function createEndOverlay(thermostat: Thermostat, actionIds: string[]): Overlay {
  const endsHoliday = thermostat.holiday !== null && actionIds.includes(thermostat.holiday.id);
  return removeActions(
    thermostat,
    ({ id, kind }) => actionIds.includes(id) || (endsHoliday && kind === 'holidayPause'),
  );
}

function createExtendOverlay(
  { mode, actions, currentBand, extensionMinutesLeft }: Thermostat,
  minutes: number,
): Overlay {
  const endsGeoAway = mode === 'geoAway' && !actions.some(isEndedByModeChange);
  const endsAt = moment(currentBand.endsAt).add(minutes, 'minutes').toISOString();
  return {
    ...(endsGeoAway && { mode: 'auto', setpointC: currentBand.setpointC }),
    currentBand: { ...currentBand, endsAt },
    extendUntil: endsAt,
    extensionMinutesLeft: Math.max(0, extensionMinutesLeft - minutes),
    nextChange: null,
  };
}

/**
 * Returns the values to show while `input` is pending. What only the server can compute, such as
 * `nextChange` or a default end time, is null until the result arrives. The test checks each
 * overlay against cases that the server's rules generate.
 */
export function createOverlay(thermostat: Thermostat, input: CommandInput): Overlay {
  const { kind, payload } = input;
  switch (kind) {
    case 'setpoint':
      return createSetpointOverlay(thermostat, payload.setpointC);
    case 'mode':
      return createModeOverlay(thermostat, payload);
    case 'extend':
      return createExtendOverlay(thermostat, payload.minutes);
    case 'setback':
    case 'boost':
      return createActionOverlay(thermostat, input);
    case 'frostOnly':
      return createFrostOnlyOverlay(thermostat);
    case 'endAction':
      return createEndOverlay(thermostat, payload.actionIds);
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
    case 'holidayPause':
    case 'dayProgram':
      return {};
  }
}

export function applyOverlays(thermostat: Thermostat, overlays: Overlay[]): Thermostat {
  const result = overlays.reduce<Thermostat>(
    // Only the device can say what a new setpoint does to a preheat or an estimate.
    (merged, overlay) => ({
      ...merged,
      ...('setpointC' in overlay && { warmUp: null }),
      ...overlay,
    }),
    thermostat,
  );
  if (result.offsetC === thermostat.offsetC || result.measuredRawC === null) return result;
  return { ...result, measuredC: result.measuredRawC + result.offsetC };
}
