import * as z from 'zod';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { Thermostat } from '@/api/generated';
import { programSchema } from '@/api/programSchema';
import { createBatchingStorage } from '@/store/cacheStorage';
import { createCacheOptions } from '@/store/createCacheOptions';

import type { CommandInput } from './commandInput';

const commandSchema = z.object({
  /** The rooms of one request share it. */
  id: z.string(),
  thermostatId: z.string(),
  /** Set for a request to several rooms. With `omitsRooms`, the server chooses them. */
  home: z.object({ id: z.string(), omitsRooms: z.boolean() }).optional(),
  input: z.custom<CommandInput>(),
  /** The phone's time, in epoch milliseconds. */
  submittedAt: z.number(),
  /** Increases with each submission. */
  sequenceNumber: z.number(),
  /** Whether the user has been told that the result is unknown. */
  isReportedUnknown: z.boolean().optional(),
});

const failureSchema = z.object({
  command: commandSchema,
  status: z.enum(['failed', 'undelivered', 'unknown', 'rejected']),
  message: z.string(),
});

const storedSchema = z.object({
  /** The commands whose result is unknown, or was still pending when the app was closed. */
  unresolvedCommands: z.array(commandSchema),
  /** What the failure toast reports, until it is dismissed. */
  failures: z.array(failureSchema),
  /** By thermostat id: a program from its submission until it is acked or discarded. */
  unconfirmedPrograms: z.record(
    z.string(),
    z.object({ program: programSchema, baseProgram: programSchema }),
  ),
});

export type SubmittedCommand = z.infer<typeof commandSchema>;
export type CommandFailure = z.infer<typeof failureSchema>;

export interface PendingCommand extends SubmittedCommand {
  /** Absolute values shown over the snapshot until the command has a result. */
  overlay: Partial<Thermostat>;
  /** A command is `sent` once it has a response, or its request is no longer repeated. */
  phase: 'debouncing' | 'sending' | 'sent';
}

interface PendingCommandState extends z.infer<typeof storedSchema> {
  /** In order of submission. */
  commands: PendingCommand[];
}

export const usePendingCommandStore = create<PendingCommandState>()(
  persist(
    (): PendingCommandState => ({
      commands: [],
      unresolvedCommands: [],
      failures: [],
      unconfirmedPrograms: {},
    }),
    createCacheOptions({
      name: 'tepore.commands',
      version: 1,
      schema: storedSchema,
      // A request to several rooms changes the store a few times for each.
      storage: createBatchingStorage<z.infer<typeof storedSchema> | null>(),
      partialize: ({ commands, ...stored }: PendingCommandState) => ({
        ...stored,
        unresolvedCommands: [...stored.unresolvedCommands, ...commands],
      }),
    }),
  ),
);

export function getNextSequenceNumber(): number {
  const { commands, unresolvedCommands, failures } = usePendingCommandStore.getState();
  const knownCommands = [
    ...commands,
    ...unresolvedCommands,
    ...failures.map(({ command }) => command),
  ];
  return Math.max(0, ...knownCommands.map(({ sequenceNumber }) => sequenceNumber)) + 1;
}

/** A Retry can reuse the id, and is another submission. */
export function isSameCommand(first: SubmittedCommand, second: SubmittedCommand): boolean {
  return (
    first.id === second.id &&
    first.thermostatId === second.thermostatId &&
    first.submittedAt === second.submittedAt
  );
}

export function listPendingCommands(
  thermostatId: string,
  state: PendingCommandState = usePendingCommandStore.getState(),
): PendingCommand[] {
  return state.commands.filter((command) => command.thermostatId === thermostatId);
}

export function findPendingCommand(command: SubmittedCommand): PendingCommand | undefined {
  return usePendingCommandStore
    .getState()
    .commands.find((stored) => isSameCommand(stored, command));
}

/** Returns the pending commands of the same thermostat that were submitted before `command`. */
export function listEarlierCommands(command: SubmittedCommand): PendingCommand[] {
  const commands = listPendingCommands(command.thermostatId);
  const index = commands.findIndex((stored) => isSameCommand(stored, command));
  return index === -1 ? [] : commands.slice(0, index);
}

export function addPendingCommand(command: PendingCommand): void {
  usePendingCommandStore.setState(({ commands }) => ({
    commands: [...commands, command].sort(
      (first, second) => first.sequenceNumber - second.sequenceNumber,
    ),
  }));
}

export function updatePendingCommand(
  command: SubmittedCommand,
  changes: Partial<Pick<PendingCommand, 'overlay' | 'phase'>>,
): void {
  usePendingCommandStore.setState(({ commands }) => ({
    commands: commands.map((stored) =>
      isSameCommand(stored, command) ? { ...stored, ...changes } : stored,
    ),
  }));
}

export function removePendingCommand(command: SubmittedCommand): void {
  usePendingCommandStore.setState(({ commands }) => ({
    commands: commands.filter((stored) => !isSameCommand(stored, command)),
  }));
}
