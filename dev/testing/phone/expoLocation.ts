/** expo-location's prompts and geofences. The iOS timing is that of its EX*PermissionRequester.m. */
import { AppState, Platform } from 'react-native';

import { emitAppState } from './appState';
import { registeredTasks, runTask } from './expoTaskManager';

export const PermissionStatus = { UNDETERMINED: 'undetermined' };
export const GeofencingRegionState = { Unknown: 0, Inside: 1, Outside: 2 };

/** How long the user reads each dialog. */
export const DIALOG_DURATION_MS = 4000;
const DIALOG_DISMISSAL_MS = 300;
const IOS_DIALOG_DETECTION_TIMEOUT_MS = 1500;

type Authorization = 'undetermined' | 'denied' | 'whenInUse' | 'always';

export const locationSettings = {
  authorization: 'undetermined' as Authorization,
  /** What the user grants over both dialogs. */
  answer: 'always' as Authorization,
};

let monitoring: { taskName: string; regions: { identifier: string }[] } | undefined;

function sleep(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** Resolves with the answer. The app becomes active only when the dialog has gone, a moment later. */
async function showDialog(answer: Authorization): Promise<void> {
  emitAppState(Platform.OS === 'ios' ? 'inactive' : 'background');
  await sleep(DIALOG_DURATION_MS);
  locationSettings.authorization = answer;
  setTimeout(() => emitAppState('active'), DIALOG_DISMISSAL_MS);
}

export async function hasServicesEnabledAsync(): Promise<boolean> {
  return true;
}

export async function getForegroundPermissionsAsync() {
  const { authorization } = locationSettings;
  const granted = authorization === 'whenInUse' || authorization === 'always';
  return { granted, status: granted ? 'granted' : authorization };
}

export async function getBackgroundPermissionsAsync() {
  return { granted: locationSettings.authorization === 'always' };
}

export async function requestForegroundPermissionsAsync() {
  if (locationSettings.authorization === 'undetermined')
    await showDialog(locationSettings.answer === 'denied' ? 'denied' : 'whenInUse');
  return getForegroundPermissionsAsync();
}

export async function requestBackgroundPermissionsAsync() {
  if (locationSettings.authorization === 'whenInUse') {
    // An app that is already inactive gets no WillResignActive, so the requester times out.
    const isDialogDetected = Platform.OS !== 'ios' || AppState.currentState === 'active';
    const dialog = showDialog(locationSettings.answer);
    await (isDialogDetected ? dialog : sleep(IOS_DIALOG_DETECTION_TIMEOUT_MS));
  }
  return getBackgroundPermissionsAsync();
}

export async function startGeofencingAsync(
  taskName: string,
  regions: { identifier: string }[],
): Promise<void> {
  if (locationSettings.authorization !== 'always') throw new Error('Not authorized.');
  monitoring = { taskName, regions };
  registeredTasks.add(taskName);
}

/** Delivers the event of each monitored region, and resolves when the OS would suspend the app. */
export async function crossGeofences(state: keyof typeof GeofencingRegionState): Promise<void> {
  if (!monitoring) return;
  for (const region of monitoring.regions) {
    await runTask(monitoring.taskName, {
      region: { ...region, state: GeofencingRegionState[state] },
    });
  }
}
