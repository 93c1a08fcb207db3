import { getErrorMessage } from '@/api/getErrorMessage';
import type { RequestError } from '@/api/RequestError';
import { translate } from '@/localization/translate';

export type CommandOutcome =
  /** The device applied the command. */
  | { status: 'acked' }
  /** The device did not acknowledge it in time, and the server rolled it back. */
  | { status: 'failed' }
  /** The request did not reach the server in time, and can no longer be applied. */
  | { status: 'undelivered' }
  /** The server did not answer, so the command may or may not have been applied. */
  | { status: 'unknown' }
  /** The session ended, a later setpoint replaced this one, or the server did not choose the room. */
  | { status: 'cancelled' }
  /** The app or the server refused it, and nothing reached the device. */
  | { status: 'rejected'; error: RequestError };

export function getOutcomeMessage(outcome: CommandOutcome, thermostatName: string): string {
  if (outcome.status === 'rejected') return getErrorMessage(outcome.error);
  return translate(`commands.outcomes.${outcome.status}`, { name: thermostatName });
}
