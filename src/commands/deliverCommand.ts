import { getCommand, saveProgram, sendCommand, type Command } from '@/api/generated';
import { subscribeToLiveEvent } from '@/api/liveSocket';
import { toRequestError } from '@/api/RequestError';
import { useConnectionStore } from '@/store/useConnectionStore';
import { applyThermostat } from '@/store/useSnapshotStore';

import type { CommandOutcome } from './commandOutcome';
import {
  findPendingCommand,
  listEarlierCommands,
  updatePendingCommand,
  usePendingCommandStore,
  type PendingCommand,
} from './usePendingCommandStore';

const COMMAND_TIMEOUT_MS = 15_000;
const RETRY_INTERVAL_MS = 1_000;
const POLL_TIMEOUT_MS = 3_000;
const MAX_UNANSWERED_POLL_COUNT = 3;

function waitForRetryInterval(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, RETRY_INTERVAL_MS));
}

/** Concurrent requests could reach the server out of order, and the last one to arrive wins. */
function waitForEarlierCommands(command: PendingCommand): Promise<void> {
  return new Promise((resolve) => {
    const resolveIfFirst = (): void => {
      if (listEarlierCommands(command).some(({ phase }) => phase !== 'sent')) return;
      unsubscribe();
      resolve();
    };
    const unsubscribe = usePendingCommandStore.subscribe(resolveIfFirst);
    resolveIfFirst();
  });
}

async function postCommand(
  { id, thermostatId, input }: PendingCommand,
  timeout: number,
): Promise<Command> {
  const options = { path: { thermostatId }, timeout };
  const response =
    input.kind === 'program'
      ? await saveProgram({ ...options, body: { id, ...input.payload } })
      : await sendCommand({ ...options, body: { id, ...input } });
  return response.data;
}

/** Returns null if the server does not answer. */
async function fetchStatus({
  id,
  thermostatId,
}: PendingCommand): Promise<Command['status'] | null> {
  try {
    const { data } = await getCommand({
      path: { thermostatId, commandId: id },
      timeout: POLL_TIMEOUT_MS,
    });
    applyThermostat(data.thermostat);
    return data.command.status;
  } catch {
    return null;
  }
}

/** Polls from `deadline`, and before it while no live event can arrive. */
async function pollOutcome(command: PendingCommand, deadline: number): Promise<CommandOutcome> {
  let unansweredCount = 0;
  while (unansweredCount < MAX_UNANSWERED_POLL_COUNT) {
    await waitForRetryInterval();
    if (!findPendingCommand(command.id)) break;
    const isOverdue = Date.now() >= deadline;
    if (!isOverdue && useConnectionStore.getState().isSocketConnected) continue;

    const status = await fetchStatus(command);
    if (status === 'acked' || status === 'failed') return { status };
    if (status === null && isOverdue) unansweredCount += 1;
  }
  return { status: 'unknown' };
}

/** Repeats an unanswered request. The server applies a command id once. */
async function sendAndPoll(command: PendingCommand): Promise<CommandOutcome> {
  const deadline = Date.now() + COMMAND_TIMEOUT_MS;
  await waitForEarlierCommands(command);

  while (findPendingCommand(command.id) && Date.now() < deadline) {
    try {
      const { status } = await postCommand(
        command,
        Math.max(deadline - Date.now(), RETRY_INTERVAL_MS),
      );
      updatePendingCommand(command.id, { phase: 'sent' });
      // A repeated request can find the command settled, in which case no live event follows.
      return await pollOutcome(command, status === 'pending' ? deadline : Date.now());
    } catch (cause) {
      const error = toRequestError(cause);
      if (error.isRejection) return { status: 'rejected', error };
      await waitForRetryInterval();
    }
  }
  updatePendingCommand(command.id, { phase: 'sent' });
  // Only the response may have been lost.
  return pollOutcome(command, deadline);
}

/** Sends a pending command and resolves with its result. It never rejects. */
export function deliverCommand(command: PendingCommand): Promise<CommandOutcome> {
  return new Promise((resolve) => {
    // Subscribed before the request, since the event can arrive ahead of the response.
    const unsubscribe = subscribeToLiveEvent('thermostatChanged', ({ settledCommands }) => {
      const status = settledCommands.find(({ id }) => id === command.id)?.status;
      if (status === 'acked' || status === 'failed') resolve({ status });
    });
    void sendAndPoll(command).then(resolve).finally(unsubscribe);
  });
}
