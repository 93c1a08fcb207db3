import { create } from 'zustand';

import type { Thermostat } from '@/api/generated';

import type { CommandInput } from './commandInput';

export interface PendingCommand {
  id: string;
  thermostatId: string;
  input: CommandInput;
  /** Increases with each submission. */
  sequenceNumber: number;
  /** Absolute values shown over the snapshot until the command has a result. */
  overlay: Partial<Thermostat>;
  /** A command is `sent` once it has a response, or its request is no longer repeated. */
  phase: 'debouncing' | 'sending' | 'sent';
}

interface PendingCommandState {
  /** In order of submission. */
  commands: PendingCommand[];
}

export const usePendingCommandStore = create<PendingCommandState>()(() => ({ commands: [] }));

export function listPendingCommands(
  thermostatId: string,
  state: PendingCommandState = usePendingCommandStore.getState(),
): PendingCommand[] {
  return state.commands.filter((command) => command.thermostatId === thermostatId);
}

export function findPendingCommand(commandId: string): PendingCommand | undefined {
  return usePendingCommandStore.getState().commands.find(({ id }) => id === commandId);
}

/** Returns the pending commands of the same thermostat that were submitted before `command`. */
export function listEarlierCommands(command: PendingCommand): PendingCommand[] {
  const commands = listPendingCommands(command.thermostatId);
  const index = commands.findIndex(({ id }) => id === command.id);
  return index === -1 ? [] : commands.slice(0, index);
}

export function addPendingCommand(command: PendingCommand): void {
  usePendingCommandStore.setState(({ commands }) => ({ commands: [...commands, command] }));
}

export function updatePendingCommand(
  commandId: string,
  changes: Partial<Pick<PendingCommand, 'overlay' | 'phase'>>,
): void {
  usePendingCommandStore.setState(({ commands }) => ({
    commands: commands.map((command) =>
      command.id === commandId ? { ...command, ...changes } : command,
    ),
  }));
}

export function removePendingCommand(commandId: string): void {
  usePendingCommandStore.setState(({ commands }) => ({
    commands: commands.filter(({ id }) => id !== commandId),
  }));
}
