import { randomUUID } from 'expo-crypto';

import { RequestError } from '@/api/RequestError';

import type { CommandInput } from './commandInput';
import type { CommandOutcome } from './commandOutcome';
import { enqueueCommand, sendIfValid, trackCommand, type SubmitOptions } from './trackCommand';
import {
  findPendingCommand,
  listPendingCommands,
  removePendingCommand,
  updatePendingCommand,
  usePendingCommandStore,
  type PendingCommand,
  type SubmittedCommand,
} from './usePendingCommandStore';

const SETPOINT_DEBOUNCE_MS = 600;

interface HomeSubmitOptions extends SubmitOptions {
  /**
   * Lets the server choose the rooms, as for ending or editing an action, which may be in a room
   * that has not confirmed it yet. `thermostatIds` then only shows the pending state at once.
   */
  omitsRooms?: boolean;
}

/** Shows the command's values at once, sends it and resolves with its result. It never rejects. */
export function submitCommand(
  thermostatId: string,
  input: CommandInput,
  options: SubmitOptions = {},
): Promise<CommandOutcome> {
  flushDebouncedSetpoints();
  const command = enqueueCommand({ id: randomUUID(), thermostatId, input, phase: 'sending' });
  return trackCommand(command, sendIfValid([command]), options);
}

/** Sends one request for several rooms, and resolves with each result, by thermostat id. */
export function submitHomeCommand(
  homeId: string,
  thermostatIds: string[],
  input: CommandInput,
  { omitsRooms = false, ...options }: HomeSubmitOptions = {},
): Promise<Record<string, CommandOutcome>> {
  return submitRequest(
    { id: randomUUID(), home: { id: homeId, omitsRooms }, input },
    thermostatIds,
    options,
  );
}

export async function submitRequest(
  request: Pick<SubmittedCommand, 'id' | 'home' | 'input'>,
  thermostatIds: string[],
  options?: SubmitOptions,
): Promise<Record<string, CommandOutcome>> {
  flushDebouncedSetpoints();
  const commands = thermostatIds.map((thermostatId) =>
    enqueueCommand({ ...request, thermostatId, phase: 'sending' }),
  );
  const sendResults = sendIfValid(commands);
  const outcomes = new Map(
    commands.map((command) => [command.thermostatId, trackCommand(command, sendResults, options)]),
  );

  for (const [thermostatId, result] of (await sendResults) ?? []) {
    if (outcomes.has(thermostatId)) continue;
    // The server chose this room. Its live event may have passed, so an accepted command is polled.
    const command = enqueueCommand({ ...request, thermostatId, phase: 'sent' });
    const refusal = result instanceof RequestError ? sendResults : Promise.resolve(null);
    outcomes.set(thermostatId, trackCommand(command, refusal, options));
  }
  return Object.fromEntries(
    await Promise.all(
      [...outcomes].map(async ([thermostatId, outcome]) => [thermostatId, await outcome]),
    ),
  );
}

/** Shows `setpointC` at once. Calls within 600 ms of each other become one command. */
export function submitSetpoint(thermostatId: string, setpointC: number): void {
  const replaced = listPendingCommands(thermostatId).find(({ phase }) => phase === 'debouncing');
  if (replaced) removePendingCommand(replaced);

  const input: CommandInput = { kind: 'setpoint', payload: { setpointC } };
  const command = enqueueCommand({ id: randomUUID(), thermostatId, input, phase: 'debouncing' });
  setTimeout(() => sendIfDebouncing(command), SETPOINT_DEBOUNCE_MS);
}

export function flushDebouncedSetpoints(): void {
  usePendingCommandStore.getState().commands.forEach(sendIfDebouncing);
}

function sendIfDebouncing(command: PendingCommand): void {
  if (findPendingCommand(command)?.phase !== 'debouncing') return;
  updatePendingCommand(command, { phase: 'sending' });
  void trackCommand(command, sendIfValid([command]));
}
