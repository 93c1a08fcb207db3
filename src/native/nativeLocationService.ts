import * as BackgroundTask from 'expo-background-task';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { AppState, Linking } from 'react-native';

import type {
  Geofence,
  LocationHandlers,
  LocationPermission,
  LocationService,
} from '@/services/LocationService';

export const GEOFENCE_TASK = 'tepore.geofence';
export const BACKGROUND_REFRESH_TASK = 'tepore.backgroundRefresh';
/** The shortest interval that Android accepts. Either OS may wait longer. */
const BACKGROUND_REFRESH_MINUTES = 15;

let handlers: LocationHandlers | undefined;

// Both tasks are defined at module scope, since the OS runs them without mounting a component.
TaskManager.defineTask<{ region: Location.LocationRegion }>(
  GEOFENCE_TASK,
  async ({ data, error }) => {
    if (error) return;
    // The state is read rather than the event type: iOS reports an unknown state as an exit.
    const { identifier, state } = data.region;
    if (!identifier || state === Location.GeofencingRegionState.Unknown) return;
    await handlers?.onPresence(
      identifier,
      state === Location.GeofencingRegionState.Inside ? 'home' : 'away',
    );
  },
);

TaskManager.defineTask(BACKGROUND_REFRESH_TASK, async () => {
  await handlers?.onBackgroundRefresh();
  return BackgroundTask.BackgroundTaskResult.Success;
});

async function getPermission(): Promise<LocationPermission> {
  if (!(await Location.hasServicesEnabledAsync())) return 'locationOff';
  const foreground = await Location.getForegroundPermissionsAsync();
  if (foreground.status === Location.PermissionStatus.UNDETERMINED) return 'undetermined';
  if (!foreground.granted) return 'denied';
  if (!(await Location.getBackgroundPermissionsAsync()).granted) return 'whileInUse';
  const isApproximate =
    foreground.ios?.accuracy === 'reduced' || foreground.android?.accuracy === 'coarse';
  return isApproximate ? 'approximate' : 'always';
}

function waitUntilAppIsActive(): Promise<void> {
  if (AppState.currentState === 'active') return Promise.resolve();
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') return;
      subscription.remove();
      resolve();
    });
  });
}

async function startMonitoring(geofences: Geofence[]): Promise<void> {
  await BackgroundTask.registerTaskAsync(BACKGROUND_REFRESH_TASK, {
    minimumInterval: BACKGROUND_REFRESH_MINUTES,
  });
  await Location.startGeofencingAsync(
    GEOFENCE_TASK,
    geofences.map(({ homeId, lat, lng, radiusM }) => ({
      identifier: homeId,
      latitude: lat,
      longitude: lng,
      radius: radiusM,
    })),
  );
}

/** Not `stopGeofencingAsync`, which throws on Android once the permission has been revoked. */
async function stopMonitoring(): Promise<void> {
  if (await TaskManager.isTaskRegisteredAsync(GEOFENCE_TASK))
    await TaskManager.unregisterTaskAsync(GEOFENCE_TASK);
  await BackgroundTask.unregisterTaskAsync(BACKGROUND_REFRESH_TASK);
}

export const nativeLocationService: LocationService = {
  getPermission,

  setHandlers(nextHandlers) {
    handlers = nextHandlers;
  },

  async requestPermission() {
    if (!(await Location.hasServicesEnabledAsync())) return 'locationOff';
    if ((await Location.requestForegroundPermissionsAsync()).granted) {
      // On iOS the first request resolves while its dialog still keeps the app inactive. The second
      // detects its own dialog by the app resigning active, and otherwise reports a denial at 1.5 s.
      await waitUntilAppIsActive();
      await Location.requestBackgroundPermissionsAsync();
    }
    return getPermission();
  },

  openSettings() {
    return Linking.openSettings();
  },

  async getCurrentPosition() {
    if (!(await Location.requestForegroundPermissionsAsync()).granted) return null;
    const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
    return { lat: coords.latitude, lng: coords.longitude };
  },

  setGeofences(geofences) {
    return geofences.length > 0 ? startMonitoring(geofences) : stopMonitoring();
  },
};
