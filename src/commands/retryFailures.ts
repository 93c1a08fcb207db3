import { randomUUID } from 'expo-crypto';

import type { CommandInput } from './commandInput';
import { submitRequest } from './submitCommand';
import { removePendingCommand, type CommandFailure } from './usePendingCommandStore';

/** Makes the rooms of a new request join the action that the first one started in the others. */
function keepActionId(input: CommandInput, actionId: string): CommandInput {
  switch (input.kind) {
    case 'boost':
    case 'dayProgram':
    case 'frostOnly':
    case 'holiday':
    case 'holidayPause':
    case 'setback':
      return { ...input, payload: { actionId, ...input.payload } } as CommandInput;
    default:
      return input;
  }
}

function isSameRequest(first: CommandFailure, second: CommandFailure): boolean {
  return (
    first.command.id === second.command.id &&
    (first.status === 'unknown') === (second.status === 'unknown')
  );
}

/** Resends `failures` in their order, with one request for the rooms that shared one. */
export function retryFailures(failures: CommandFailure[]): void {
  // A command with an unknown result may be in the middle of a poll.
  failures.forEach(({ command }) => removePendingCommand(command));

  for (const failure of failures) {
    const group = failures.filter((other) => isSameRequest(other, failure));
    if (group[0] !== failure) continue;

    const isUnanswered = failure.status === 'unknown' || failure.status === 'undelivered';
    const { id, home, input } = failure.command;
    // A command with an unknown result may have been applied, and the same id is not applied twice.
    const request =
      failure.status === 'unknown'
        ? { id, input }
        : { id: randomUUID(), input: home ? keepActionId(input, id) : input };
    void submitRequest(
      { ...request, home: home && { ...home, omitsRooms: home.omitsRooms && isUnanswered } },
      group.map(({ command }) => command.thermostatId),
    );
  }
}
