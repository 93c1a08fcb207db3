import { saveProgram, sendCommand, sendHomeCommand, type Command } from '@/api/generated';
import { RequestError, toRequestError } from '@/api/RequestError';

import { createDeadlineHeader, readServerTime } from './requestDeadline';
import {
  findPendingCommand,
  listEarlierCommands,
  usePendingCommandStore,
  type SubmittedCommand,
} from './usePendingCommandStore';

/** From its submission. It leaves time for one poll before the 15 s at which a result is due. */
export const SEND_TIMEOUT_MS = 12_000;
const RETRY_INTERVAL_MS = 1_000;

/** The commands of one request: the same id and input, for one room or several. */
type CommandGroup = [SubmittedCommand, ...SubmittedCommand[]];

/** By thermostat id: the status of a command that the server accepted, or why it refused it. */
export type SendResults = Map<string, Command['status'] | RequestError>;

export function waitForRetryInterval(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, RETRY_INTERVAL_MS));
}

/** Concurrent requests could reach the server out of order, and the last one to arrive wins. */
function waitForEarlierCommands(commands: CommandGroup): Promise<void> {
  return new Promise((resolve) => {
    const resolveIfFirst = (): void => {
      if (commands.flatMap(listEarlierCommands).some(({ phase }) => phase !== 'sent')) return;
      unsubscribe();
      resolve();
    };
    const unsubscribe = usePendingCommandStore.subscribe(resolveIfFirst);
    resolveIfFirst();
  });
}

async function postCommands(commands: CommandGroup, timeout: number): Promise<SendResults> {
  const [{ id, thermostatId, home, input }] = commands;
  const options = { headers: createDeadlineHeader(timeout), timeout };
  if (home) {
    const thermostatIds = home.omitsRooms
      ? undefined
      : commands.map((command) => command.thermostatId);
    const { data } = await sendHomeCommand({
      ...options,
      path: { homeId: home.id },
      body: { id, thermostatIds, ...input },
    });
    return new Map(
      data.results.map((result) => [
        result.thermostatId,
        result.command?.status ?? new RequestError(result.error?.code ?? 'unexpected_response'),
      ]),
    );
  }
  const path = { thermostatId };
  const { data } =
    input.kind === 'program'
      ? await saveProgram({ ...options, path, body: { id, ...input.payload } })
      : await sendCommand({ ...options, path, body: { id, ...input } });
  return new Map([[thermostatId, data.status]]);
}

/**
 * Sends one request for `commands`, and repeats it while it has no answer, since the server applies
 * an id once. Resolves with null if no answer came. It never rejects.
 */
export async function sendCommands(commands: CommandGroup): Promise<SendResults | null> {
  const getRemainingMs = (): number => commands[0].submittedAt + SEND_TIMEOUT_MS - Date.now();
  await waitForEarlierCommands(commands);

  while (commands.some(findPendingCommand) && getRemainingMs() > 0) {
    try {
      return await postCommands(commands, Math.min(getRemainingMs(), SEND_TIMEOUT_MS));
    } catch (cause) {
      const error = toRequestError(cause);
      if (error.code === 'deadline_exceeded') await readServerTime(Math.max(getRemainingMs(), 1));
      else if (error.isRejection)
        return new Map(commands.map(({ thermostatId }) => [thermostatId, error]));
      if (getRemainingMs() > 0) await waitForRetryInterval();
    }
  }
  return null;
}
