import { AppState } from 'react-native';

import { updateFailureToast, watchFailures } from '@/commands/failureToast';
import { flushDebouncedSetpoints } from '@/commands/submitCommand';
import { resolveCommands } from '@/commands/trackCommand';
import { flushSnapshotCache, useSnapshotStore } from '@/store/useSnapshotStore';

import { startLiveUpdates } from './startLiveUpdates';
import { watchReachability } from './watchReachability';

/** Keeps the stores current while the app is in the foreground. Returns a stop function. */
export function startSync(): () => void {
  const stopWatchingReachability = watchReachability();
  const stopWatchingFailures = watchFailures();
  // A new list of homes shows that the server answers.
  const stopResolvingCommands = useSnapshotStore.subscribe(({ asOf }, previous) => {
    if (asOf !== null && asOf !== previous.asOf) resolveCommands();
  });
  // iOS mounts the app in the background to deliver a geofence event.
  let stopLiveUpdates = AppState.currentState === 'background' ? null : startLiveUpdates();

  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    // The app switcher on iOS can close an app that is only `inactive`.
    if (appState !== 'active') flushSnapshotCache();
    if (appState === 'active') {
      stopLiveUpdates ??= startLiveUpdates();
      updateFailureToast();
    } else if (appState === 'background') {
      // Timers are suspended in the background, so the debounce would not elapse.
      flushDebouncedSetpoints();
      stopLiveUpdates?.();
      stopLiveUpdates = null;
    }
  });

  return () => {
    appStateSubscription.remove();
    stopLiveUpdates?.();
    stopResolvingCommands();
    stopWatchingFailures();
    stopWatchingReachability();
  };
}
