import type { Thermostat } from '@/api/generated';
import type { CommandInput } from '@/commands/commandInput';
import { submitHomeCommand } from '@/commands/submitCommand';

/** Ends a manual mode, an extension, a setback and geo-away. */
export const AUTO_MODE_COMMAND: CommandInput = { kind: 'mode', payload: { mode: 'auto' } };

export interface RoomCommand {
  thermostat: Thermostat;
  input: CommandInput;
}

export async function submitRoomCommands(commands: RoomCommand[]): Promise<void> {
  await Promise.all(
    commands.map(({ thermostat, input }) =>
      submitHomeCommand(thermostat.homeId, [thermostat.id], input),
    ),
  );
}
