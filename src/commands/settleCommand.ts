import { AccessibilityInfo } from 'react-native';

import { findThermostat, useSnapshotStore } from '@/store/useSnapshotStore';
import { showToast } from '@/store/useToastStore';

import { getOutcomeMessage, type CommandOutcome } from './commandOutcome';
import { removeUnconfirmedProgram } from './unconfirmedPrograms';
import {
  findPendingCommand,
  isSameCommand,
  listEarlierCommands,
  listPendingCommands,
  removePendingCommand,
  updatePendingCommand,
  usePendingCommandStore,
  type SubmittedCommand,
} from './usePendingCommandStore';

function isSetpointCommand({ input }: SubmittedCommand): boolean {
  return input.kind === 'setpoint';
}

function isLatestOfItsKind(command: SubmittedCommand): boolean {
  const commands = listPendingCommands(command.thermostatId);
  return commands.findLast(({ input }) => input.kind === command.input.kind)?.id === command.id;
}

/**
 * The server settles commands in order, so the snapshot already reflects those before `command`,
 * even if their results were missed. Their overlays would hide its newer values, and the Retry of an
 * earlier setpoint would undo them.
 */
function supersedeEarlierCommands(command: SubmittedCommand): void {
  for (const earlier of listEarlierCommands(command)) {
    if (isSetpointCommand(earlier) && isSetpointCommand(command)) removePendingCommand(earlier);
    else updatePendingCommand(earlier, { overlay: {} });
  }
}

function recordOutcome(command: SubmittedCommand, outcome: CommandOutcome): void {
  const thermostat = findThermostat(useSnapshotStore.getState(), command.thermostatId);
  const { status } = outcome;
  if (!thermostat || status === 'cancelled') return;

  const message = getOutcomeMessage(outcome, thermostat.name);
  const failures = usePendingCommandStore
    .getState()
    .failures.filter((failure) => !isSameCommand(failure.command, command));
  if (status !== 'acked') failures.push({ command, status, message });
  usePendingCommandStore.setState({ failures });

  if (status !== 'acked') return;
  if (command.isReportedUnknown && failures.length === 0) showToast({ tone: 'success', message });
  else AccessibilityInfo.announceForAccessibility(message);
}

/** Removes a pending command. Unless `silent`, it announces an ack or stores a failure. */
export function settleCommand(
  command: SubmittedCommand,
  outcome: CommandOutcome,
  silent: boolean,
): CommandOutcome {
  if (!findPendingCommand(command)) return { status: 'cancelled' };
  const { status } = outcome;
  const isLatest = isLatestOfItsKind(command);

  if (status === 'acked' || status === 'failed') supersedeEarlierCommands(command);
  if (status === 'acked' && command.input.kind === 'program' && isLatest)
    removeUnconfirmedProgram(command.thermostatId);
  removePendingCommand(command);
  if (isSetpointCommand(command) && !isLatest) return outcome;

  if (status === 'unknown') {
    usePendingCommandStore.setState(({ unresolvedCommands }) => ({
      unresolvedCommands: [...unresolvedCommands, { ...command, isReportedUnknown: true }],
    }));
  }
  if (!silent && !(status === 'unknown' && command.isReportedUnknown))
    recordOutcome(command, outcome);
  return outcome;
}

/** An earlier failure of its kind would read as `newCommand`'s result, and Retry would undo it. */
export function removeOutdatedResults(newCommand: SubmittedCommand): void {
  const isCurrent = ({ thermostatId, input }: SubmittedCommand): boolean =>
    thermostatId !== newCommand.thermostatId || input.kind !== newCommand.input.kind;
  usePendingCommandStore.setState(({ failures, unresolvedCommands }) => ({
    failures: failures.filter(({ command }) => isCurrent(command)),
    unresolvedCommands: unresolvedCommands.filter(isCurrent),
  }));
}
