import { AppState } from 'react-native';

import { flushDebouncedSetpoints } from '@/commands/submitCommand';

import { startLiveUpdates } from './startLiveUpdates';
import { watchReachability } from './watchReachability';

/** Keeps the stores current while the app is in the foreground. Returns a stop function. */
export function startSync(): () => void {
  const stopWatchingReachability = watchReachability();
  // iOS mounts the app in the background to deliver a geofence event.
  let stopLiveUpdates = AppState.currentState === 'background' ? null : startLiveUpdates();

  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') {
      stopLiveUpdates ??= startLiveUpdates();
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
    stopWatchingReachability();
  };
}
