import { RequestError } from '@/api/RequestError';
import { findThermostat, useSnapshotStore } from '@/store/useSnapshotStore';

import { isValidCommand } from './commandInput';
import type { CommandOutcome } from './commandOutcome';
import { waitForOutcome } from './commandResults';
import { applyOverlays, createOverlay } from './overlay';
import { sendCommands, type SendResults } from './sendCommands';
import { removeOutdatedResults, settleCommand } from './settleCommand';
import {
  addPendingCommand,
  getNextSequenceNumber,
  listPendingCommands,
  usePendingCommandStore,
  type PendingCommand,
  type SubmittedCommand,
} from './usePendingCommandStore';

/** An older result is no longer of use, and the server may have pruned it. */
const MAX_UNRESOLVED_AGE_MS = 7 * 24 * 60 * 60 * 1000;

export interface SubmitOptions {
  /** Omits the toast and the announcement, for a caller that reports the outcome itself. */
  silent?: boolean;
}

export function enqueueCommand(
  fields: Omit<PendingCommand, 'overlay' | 'submittedAt' | 'sequenceNumber'>,
): PendingCommand {
  const thermostat = findThermostat(useSnapshotStore.getState(), fields.thermostatId);
  const earlierOverlays = listPendingCommands(fields.thermostatId).map(({ overlay }) => overlay);
  const overlay =
    thermostat && isValidCommand(fields.input)
      ? createOverlay(applyOverlays(thermostat, earlierOverlays), fields.input)
      : {};
  const command = {
    ...fields,
    overlay,
    submittedAt: Date.now(),
    sequenceNumber: getNextSequenceNumber(),
  };
  addPendingCommand(command);
  removeOutdatedResults(command);
  return command;
}

export async function sendIfValid(commands: SubmittedCommand[]): Promise<SendResults | null> {
  const [first, ...others] = commands;
  if (first && isValidCommand(first.input)) return sendCommands([first, ...others]);
  const error = new RequestError('validation_failed');
  return new Map(commands.map(({ thermostatId }) => [thermostatId, error]));
}

export async function trackCommand(
  command: SubmittedCommand,
  sendResults: Promise<SendResults | null>,
  { silent = false }: SubmitOptions = {},
): Promise<CommandOutcome> {
  return settleCommand(command, await waitForOutcome(command, sendResults), silent);
}

/** Asks the server for the result of each unresolved command, and reports it. Nothing is resent. */
export function resolveCommands(): void {
  const { unresolvedCommands } = usePendingCommandStore.getState();
  if (unresolvedCommands.length === 0) return;
  usePendingCommandStore.setState({ unresolvedCommands: [] });
  for (const command of unresolvedCommands) {
    if (Date.now() - command.submittedAt > MAX_UNRESOLVED_AGE_MS) continue;
    addPendingCommand({ ...command, overlay: {}, phase: 'sent' });
    void trackCommand(command, Promise.resolve(null));
  }
}
