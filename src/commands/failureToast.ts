import { AppState } from 'react-native';
import { shallow } from 'zustand/shallow';

import { createDateFormatters } from '@/localization/formatters/dateFormatters';
import { createQuantityFormatters } from '@/localization/formatters/quantityFormatters';
import { translate } from '@/localization/translate';
import { selectDisplaySettings, usePreferenceStore } from '@/localization/usePreferenceStore';
import { findThermostat, getServerTime, useSnapshotStore } from '@/store/useSnapshotStore';
import { dismissToast, showToast, useToastStore } from '@/store/useToastStore';

import { retryFailures } from './retryFailures';
import { usePendingCommandStore, type CommandFailure } from './usePendingCommandStore';

const FAILURE_TOAST_ID = 'commandFailures';
/** From this age, the toast says when the change was made. */
const MIN_DATED_FAILURE_AGE_MS = 60_000;

function describeFailures(failures: CommandFailure[], latest: CommandFailure): string {
  const snapshot = useSnapshotStore.getState();
  const settings = selectDisplaySettings(usePreferenceStore.getState());
  const rooms = snapshot.thermostats.filter(({ id }) =>
    failures.some(({ command }) => command.thermostatId === id),
  );
  const sentences = [];

  // The reason for a refusal names no room.
  if (rooms.length > 1 || (latest.command.home && latest.status === 'rejected')) {
    const names = createQuantityFormatters(settings).formatRoomNames(rooms);
    sentences.push(translate('commands.roomsFailed', { names }));
  }
  // A message that several rooms share names none of them, and gives the reason for all.
  if (rooms.length === 1 || failures.every(({ message }) => message === latest.message))
    sentences.push(latest.message);

  const ageMs = Date.now() - latest.command.submittedAt;
  if (ageMs >= MIN_DATED_FAILURE_AGE_MS) {
    const timeZone = snapshot.homes.find(({ id }) => id === rooms[0]?.homeId)?.timeZone;
    const { formatNearbyTime } = createDateFormatters(settings, timeZone ?? settings.timeZone);
    const now = getServerTime();
    sentences.push(translate('commands.submittedAt', { time: formatNearbyTime(now - ageMs, now) }));
  }
  return sentences.join(' ');
}

function listFailures(): CommandFailure[] {
  const snapshot = useSnapshotStore.getState();
  return (
    usePendingCommandStore
      .getState()
      .failures.filter(({ command }) => findThermostat(snapshot, command.thermostatId))
      // Polled results arrive in any order, and a later command can override an earlier one.
      .sort((first, second) => first.command.sequenceNumber - second.command.sequenceNumber)
  );
}

/** Shows every stored failure in one toast, or closes that toast if none is left. */
export function updateFailureToast(): void {
  const failures = listFailures();
  const latest = failures.at(-1);
  if (!latest) {
    if (useToastStore.getState().toast?.id === FAILURE_TOAST_ID) dismissToast();
    return;
  }
  // The toast would time out unseen. `startSync` shows it on the return to the foreground.
  if (AppState.currentState === 'background') return;

  const isRetryable = failures.some(({ status }) => status !== 'rejected');
  showToast({
    id: FAILURE_TOAST_ID,
    tone: 'error',
    message: describeFailures(failures, latest),
    action: isRetryable
      ? { label: translate('common.retry'), onPress: () => retryFailures(failures) }
      : undefined,
    onClosed: () =>
      usePendingCommandStore.setState({
        failures: listFailures().filter((failure) => !failures.includes(failure)),
      }),
  });
}

/** Keeps the toast equal to the stored failures. Returns a function that stops it. */
export function watchFailures(): () => void {
  updateFailureToast();
  return usePendingCommandStore.subscribe(({ failures }, previous) => {
    if (!shallow(failures, previous.failures)) updateFailureToast();
  });
}
