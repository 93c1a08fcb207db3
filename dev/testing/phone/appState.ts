import { AppState, type AppStateStatus } from 'react-native';

/** Unlike `setAppState`, also sets `currentState`, and can be called from a timer. */
export function emitAppState(appState: AppStateStatus): void {
  AppState.currentState = appState;
  for (const [type, listener] of [...jest.mocked(AppState.addEventListener).mock.calls]) {
    if (type === 'change') listener(appState);
  }
}
