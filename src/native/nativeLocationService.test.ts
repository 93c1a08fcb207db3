import * as BackgroundTask from 'expo-background-task';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { AppState } from 'react-native';

import {
  BACKGROUND_REFRESH_TASK,
  GEOFENCE_TASK,
  nativeLocationService,
} from './nativeLocationService';

jest.mock('expo-background-task');
jest.mock('expo-location');
jest.mock('expo-task-manager');

const locationMock = jest.requireMock('expo-location');
const taskExecutors = new Map(jest.mocked(TaskManager.defineTask).mock.calls);
const handlers = { onPresence: jest.fn(), onBackgroundRefresh: jest.fn() };
const GRANTED = { status: 'granted', granted: true };
const DENIED = { status: 'denied', granted: false };

function runTask(
  taskName: string,
  data: unknown,
  error: TaskManager.TaskManagerError | null = null,
) {
  return taskExecutors.get(taskName)?.({
    data,
    error,
    executionInfo: { eventId: 'event', taskName },
  });
}

beforeEach(() => {
  jest.resetAllMocks();
  AppState.currentState = 'active';
  nativeLocationService.setHandlers(handlers);
  locationMock.hasServicesEnabledAsync.mockResolvedValue(true);
  locationMock.getForegroundPermissionsAsync.mockResolvedValue(DENIED);
});

describe('tasks, which importing the module defines', () => {
  it.each([
    ['home', Location.GeofencingRegionState.Inside],
    ['away', Location.GeofencingRegionState.Outside],
  ])('report %s', async (presence, state) => {
    await runTask(GEOFENCE_TASK, { region: { identifier: 'home-id', state } });

    expect(handlers.onPresence).toHaveBeenCalledWith('home-id', presence);
  });

  it('ignore the exit that iOS sends for an unknown state', async () => {
    const region = { identifier: 'home-id', state: Location.GeofencingRegionState.Unknown };

    await runTask(GEOFENCE_TASK, { eventType: Location.GeofencingEventType.Exit, region });

    expect(handlers.onPresence).not.toHaveBeenCalled();
  });

  it('ignore a monitoring error', async () => {
    await runTask(GEOFENCE_TASK, null, { code: 0, message: 'Location unknown' });

    expect(handlers.onPresence).not.toHaveBeenCalled();
  });

  it('run the background refresh', async () => {
    await runTask(BACKGROUND_REFRESH_TASK, null);

    expect(handlers.onBackgroundRefresh).toHaveBeenCalledTimes(1);
  });
});

describe('permission', () => {
  it.each([
    ['undetermined', { status: 'undetermined', granted: false }, DENIED],
    ['denied', DENIED, DENIED],
    ['whileInUse', GRANTED, DENIED],
    ['approximate', { ...GRANTED, ios: { accuracy: 'reduced' } }, GRANTED],
    ['approximate', { ...GRANTED, android: { accuracy: 'coarse' } }, GRANTED],
    ['always', GRANTED, GRANTED],
  ])('reads as %s', async (expected, foreground, background) => {
    locationMock.getForegroundPermissionsAsync.mockResolvedValue(foreground);
    locationMock.getBackgroundPermissionsAsync.mockResolvedValue(background);

    expect(await nativeLocationService.getPermission()).toBe(expected);
  });

  it('reads as locationOff while location services are disabled', async () => {
    locationMock.hasServicesEnabledAsync.mockResolvedValue(false);

    expect(await nativeLocationService.getPermission()).toBe('locationOff');
  });

  it.each([
    [GRANTED, 1],
    [DENIED, 0],
  ])(
    'is requested for the background only after a foreground grant: %j',
    async (foreground, expectedCount) => {
      locationMock.requestForegroundPermissionsAsync.mockResolvedValue(foreground);

      await nativeLocationService.requestPermission();

      expect(Location.requestBackgroundPermissionsAsync).toHaveBeenCalledTimes(expectedCount);
    },
  );

  it.each([
    [GRANTED, { lat: 45, lng: 9 }],
    [DENIED, null],
  ])('decides whether the position is returned: %j', async (foreground, expected) => {
    locationMock.requestForegroundPermissionsAsync.mockResolvedValue(foreground);
    locationMock.getCurrentPositionAsync.mockResolvedValue({
      coords: { latitude: 45, longitude: 9 },
    });

    expect(await nativeLocationService.getCurrentPosition()).toEqual(expected);
  });
});

describe('setGeofences', () => {
  it('monitors a region for each home and schedules the background refresh', async () => {
    await nativeLocationService.setGeofences([
      { homeId: 'home-id', lat: 45, lng: 9, radiusM: 500 },
    ]);

    expect(Location.startGeofencingAsync).toHaveBeenCalledWith(GEOFENCE_TASK, [
      { identifier: 'home-id', latitude: 45, longitude: 9, radius: 500 },
    ]);
    expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(BACKGROUND_REFRESH_TASK, {
      minimumInterval: 15,
    });
  });

  it('stops both tasks without a call that needs the location permission', async () => {
    jest.mocked(TaskManager.isTaskRegisteredAsync).mockResolvedValue(true);

    await nativeLocationService.setGeofences([]);

    expect(TaskManager.unregisterTaskAsync).toHaveBeenCalledWith(GEOFENCE_TASK);
    expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalledWith(BACKGROUND_REFRESH_TASK);
    expect(Location.stopGeofencingAsync).not.toHaveBeenCalled();
  });
});
