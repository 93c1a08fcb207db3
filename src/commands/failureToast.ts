import { translate } from '@/localization/translate';
import { dismissToast, showToast, useToastStore, type Toast } from '@/store/useToastStore';

import type { PendingCommand } from './usePendingCommandStore';

interface Failure {
  command: PendingCommand;
  /** Undefined for a command that was rejected. */
  onRetry?: () => void;
}

const failuresByToast = new WeakMap<Toast, Failure[]>();

function listToastFailures(toast: Toast | null): Failure[] {
  return (toast && failuresByToast.get(toast)) ?? [];
}

/** The toast's Retry also covers the same thermostat's failures in the toast that it replaces. */
export function showFailureToast(message: string, failure: Failure): void {
  const otherFailures = listToastFailures(useToastStore.getState().toast).filter(
    ({ command }) => command.thermostatId === failure.command.thermostatId,
  );
  // Polled results arrive in any order, and a later command can override an earlier one.
  const failures = [...otherFailures, failure].sort(
    (left, right) => left.command.sequenceNumber - right.command.sequenceNumber,
  );
  const retryAction = {
    label: translate('common.retry'),
    onPress: () => listToastFailures(toast).forEach(({ onRetry }) => onRetry?.()),
  };
  const toast: Toast = { tone: 'error', message, action: failure.onRetry && retryAction };
  failuresByToast.set(toast, failures);
  showToast(toast);
}

/** An earlier failure of its kind would read as `newCommand`'s result, and Retry would undo it. */
export function removeOutdatedFailures(newCommand: PendingCommand): void {
  const { toast } = useToastStore.getState();
  if (!toast || !failuresByToast.has(toast)) return;

  const failures = listToastFailures(toast).filter(
    ({ command }) =>
      command.thermostatId !== newCommand.thermostatId ||
      command.input.kind !== newCommand.input.kind,
  );
  failuresByToast.set(toast, failures);
  if (failures.length === 0) dismissToast();
}
