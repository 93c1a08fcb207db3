import { getCommand, type Command } from '@/api/generated';
import { LIMITS } from '@/api/limits';
import { subscribeToLiveEvent } from '@/api/liveSocket';
import { RequestError, toRequestError } from '@/api/RequestError';
import { useConnectionStore } from '@/store/useConnectionStore';
import { applyThermostat } from '@/store/useSnapshotStore';

import type { CommandOutcome } from './commandOutcome';
import { SEND_TIMEOUT_MS, waitForRetryInterval, type SendResults } from './sendCommands';
import {
  findPendingCommand,
  updatePendingCommand,
  type SubmittedCommand,
} from './usePendingCommandStore';

const POLL_TIMEOUT_MS = 3_000;

async function fetchStatus({
  id,
  thermostatId,
}: SubmittedCommand): Promise<Command['status'] | 'missing' | 'unanswered'> {
  try {
    const { data } = await getCommand({
      path: { thermostatId, commandId: id },
      timeout: POLL_TIMEOUT_MS,
    });
    applyThermostat(data.thermostat);
    return data.command.status;
  } catch (error) {
    return toRequestError(error).code === 'not_found' ? 'missing' : 'unanswered';
  }
}

/** Polls each second from `dueAt`, and before it while no live event can arrive. */
async function pollOutcome(command: SubmittedCommand, dueAt: number): Promise<CommandOutcome> {
  const sendDeadline = command.submittedAt + SEND_TIMEOUT_MS;
  if (Date.now() < dueAt) await waitForRetryInterval();

  while (findPendingCommand(command)) {
    const polledAt = Date.now();
    if (polledAt >= dueAt || !useConnectionStore.getState().isSocketConnected) {
      const status = await fetchStatus(command);
      if (status === 'acked' || status === 'failed') return { status };
      if (status === 'missing' && polledAt >= sendDeadline) return { status: 'undelivered' };
      const latestResultAt =
        status === 'unanswered' ? dueAt : sendDeadline + LIMITS.commandTimeoutMs;
      if (Date.now() >= latestResultAt + POLL_TIMEOUT_MS) return { status: 'unknown' };
    }
    await waitForRetryInterval();
  }
  return { status: 'cancelled' };
}

async function followSendResult(
  command: SubmittedCommand,
  results: SendResults | null,
): Promise<CommandOutcome> {
  const result = results?.get(command.thermostatId);
  if (results && !result) return { status: 'cancelled' };
  if (result instanceof RequestError) return { status: 'rejected', error: result };
  updatePendingCommand(command, { phase: 'sent' });
  // Otherwise the response was lost or found the command settled, and no live event need follow.
  return pollOutcome(command, Date.now() + (result === 'pending' ? LIMITS.commandTimeoutMs : 0));
}

/** Resolves with the outcome of a pending command, from a live event or a poll. It never rejects. */
export function waitForOutcome(
  command: SubmittedCommand,
  sendResults: Promise<SendResults | null>,
): Promise<CommandOutcome> {
  return new Promise((resolve) => {
    // The event can arrive ahead of the response.
    const unsubscribe = subscribeToLiveEvent(
      'thermostatChanged',
      ({ thermostat, settledCommands }) => {
        if (thermostat.id !== command.thermostatId) return;
        const status = settledCommands.find(({ id }) => id === command.id)?.status;
        if (status === 'acked' || status === 'failed') resolve({ status });
      },
    );
    void sendResults
      .then((results) => followSendResult(command, results))
      .then(resolve)
      .finally(unsubscribe);
  });
}
