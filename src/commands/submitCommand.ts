import { randomUUID } from 'expo-crypto';
import { AccessibilityInfo } from 'react-native';

import { RequestError } from '@/api/RequestError';
import { findThermostat, useSnapshotStore } from '@/store/useSnapshotStore';

import { isValidCommand, type CommandInput } from './commandInput';
import { getOutcomeMessage, type CommandOutcome } from './commandOutcome';
import { deliverCommand } from './deliverCommand';
import { removeOutdatedFailures, showFailureToast } from './failureToast';
import { applyOverlays, createOverlay } from './overlay';
import {
  addPendingCommand,
  findPendingCommand,
  listEarlierCommands,
  listPendingCommands,
  removePendingCommand,
  updatePendingCommand,
  usePendingCommandStore,
  type PendingCommand,
} from './usePendingCommandStore';

const SETPOINT_DEBOUNCE_MS = 600;

let lastSequenceNumber = 0;

interface SubmitOptions {
  /** Omits the toast and the announcement, for a caller that reports the outcome itself. */
  silent?: boolean;
}

/** Shows the command's values at once, sends it and resolves with its result. It never rejects. */
export function submitCommand(
  thermostatId: string,
  input: CommandInput,
  options: SubmitOptions = {},
): Promise<CommandOutcome> {
  flushDebouncedSetpoints();
  return executeCommand(
    enqueueCommand({ id: randomUUID(), thermostatId, input, phase: 'sending' }),
    options,
  );
}

/** Shows `setpointC` at once. Calls within 600 ms of each other become one command. */
export function submitSetpoint(thermostatId: string, setpointC: number): void {
  const replaced = listPendingCommands(thermostatId).find(({ phase }) => phase === 'debouncing');
  if (replaced) removePendingCommand(replaced.id);

  const input: CommandInput = { kind: 'setpoint', payload: { setpointC } };
  const command = enqueueCommand({ id: randomUUID(), thermostatId, input, phase: 'debouncing' });
  setTimeout(() => sendIfDebouncing(command), SETPOINT_DEBOUNCE_MS);
}

export function flushDebouncedSetpoints(): void {
  usePendingCommandStore.getState().commands.forEach(sendIfDebouncing);
}

function sendIfDebouncing(command: PendingCommand): void {
  if (findPendingCommand(command.id)?.phase !== 'debouncing') return;
  updatePendingCommand(command.id, { phase: 'sending' });
  void executeCommand(command);
}

function enqueueCommand(
  fields: Omit<PendingCommand, 'overlay' | 'sequenceNumber'>,
): PendingCommand {
  const thermostat = findThermostat(useSnapshotStore.getState(), fields.thermostatId);
  const earlierOverlays = listPendingCommands(fields.thermostatId).map(({ overlay }) => overlay);
  const overlay =
    thermostat && isValidCommand(fields.input)
      ? createOverlay(applyOverlays(thermostat, earlierOverlays), fields.input)
      : {};
  lastSequenceNumber += 1;
  const command = { ...fields, overlay, sequenceNumber: lastSequenceNumber };
  addPendingCommand(command);
  removeOutdatedFailures(command);
  return command;
}

async function executeCommand(
  command: PendingCommand,
  { silent }: SubmitOptions = {},
): Promise<CommandOutcome> {
  const outcome: CommandOutcome = isValidCommand(command.input)
    ? await deliverCommand(command)
    : { status: 'rejected', error: new RequestError('validation_failed') };
  if (!findPendingCommand(command.id)) return { status: 'cancelled' };

  if (outcome.status === 'acked' || outcome.status === 'failed') supersedeEarlierCommands(command);
  if (!silent && !isReplacedByLaterSetpoint(command)) reportOutcome(command, outcome);
  removePendingCommand(command.id);
  return outcome;
}

function isSetpointCommand({ input }: PendingCommand): boolean {
  return input.kind === 'setpoint';
}

function isReplacedByLaterSetpoint(command: PendingCommand): boolean {
  const latest = listPendingCommands(command.thermostatId).findLast(isSetpointCommand);
  return isSetpointCommand(command) && latest?.id !== command.id;
}

/**
 * The server settles commands in order, so the snapshot already reflects those before `command`,
 * even if their results were missed. Their overlays would hide its newer values, and the Retry of an
 * earlier setpoint would undo them.
 */
function supersedeEarlierCommands(command: PendingCommand): void {
  for (const earlier of listEarlierCommands(command)) {
    if (isSetpointCommand(earlier) && isSetpointCommand(command)) removePendingCommand(earlier.id);
    else updatePendingCommand(earlier.id, { overlay: {} });
  }
}

function reportOutcome(command: PendingCommand, outcome: CommandOutcome): void {
  const thermostat = findThermostat(useSnapshotStore.getState(), command.thermostatId);
  if (!thermostat) return;

  const message = getOutcomeMessage(outcome, thermostat.name);
  if (outcome.status === 'acked') {
    AccessibilityInfo.announceForAccessibility(message);
    return;
  }
  const onRetry = outcome.status === 'rejected' ? undefined : () => retryCommand(command, outcome);
  showFailureToast(message, { command, onRetry });
}

function retryCommand(command: PendingCommand, outcome: CommandOutcome): void {
  // A command with an unknown result may have been applied, and the same id is not applied twice.
  const id = outcome.status === 'unknown' ? command.id : randomUUID();
  flushDebouncedSetpoints();
  void executeCommand(enqueueCommand({ ...command, id, phase: 'sending' }));
}
