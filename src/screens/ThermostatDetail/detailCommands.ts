import type { Thermostat } from '@/api/generated';
import type { CommandInput } from '@/commands/commandInput';
import { submitHomeCommand } from '@/commands/submitCommand';
import { translate } from '@/localization/translate';
import { showToast } from '@/store/useToastStore';

/** Ends a manual mode, an extension, a setback and geo-away. */
export const AUTO_MODE_COMMAND: CommandInput = { kind: 'mode', payload: { mode: 'auto' } };

export interface RoomCommand {
  thermostat: Thermostat;
  input: CommandInput;
}

/** A thermostat stores one manual setting, so a step or a mode removes a scheduled setback. */
export function warnIfSetbackIsReplaced({ name, mode, manualReason }: Thermostat): void {
  if (manualReason === 'homeLate' && mode !== 'tempManual') {
    showToast({ message: translate('detail.setback.scheduledReplaced', { name }) });
  }
}

export async function submitRoomCommands(commands: RoomCommand[]): Promise<void> {
  await Promise.all(
    commands.map(({ thermostat, input }) =>
      submitHomeCommand(thermostat.homeId, [thermostat.id], input),
    ),
  );
}
