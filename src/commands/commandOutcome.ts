import { getErrorMessage } from '@/api/getErrorMessage';
import type { RequestError } from '@/api/RequestError';
import { translate } from '@/localization/translate';

export type CommandOutcome =
  /** The device applied the command. */
  | { status: 'acked' }
  /** The device did not acknowledge it in time, and the server rolled it back. */
  | { status: 'failed' }
  /** The server did not answer, so the command may or may not have been applied. */
  | { status: 'unknown' }
  /** Before there was a result, the session ended or a later setpoint replaced this one. */
  | { status: 'cancelled' }
  /** The app or the server refused it, and nothing reached the device. */
  | { status: 'rejected'; error: RequestError };

export function getOutcomeMessage(outcome: CommandOutcome, thermostatName: string): string {
  if (outcome.status === 'rejected') return getErrorMessage(outcome.error);
  return translate(`commands.outcomes.${outcome.status}`, { name: thermostatName });
}
