export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Geofence extends Coordinates {
  homeId: string;
  radiusM: number;
}

export const REPORTED_PRESENCES = ['home', 'away'] as const;
export type ReportedPresence = (typeof REPORTED_PRESENCES)[number];

/** The states in which the phone cannot monitor a geofence. */
export const PERMISSION_PROBLEMS = [
  'undetermined',
  'denied',
  'whileInUse',
  'approximate',
  'locationOff',
] as const;
export type PermissionProblem = (typeof PERMISSION_PROBLEMS)[number];
export type LocationPermission = 'always' | PermissionProblem;

/** The OS may call these with the app closed, and suspends it once the promise settles. */
export interface LocationHandlers {
  onPresence: (homeId: string, presence: ReportedPresence) => Promise<void>;
  /** Called periodically in the background while a geofence is registered. */
  onBackgroundRefresh: () => Promise<void>;
}

export interface LocationService {
  setHandlers(handlers: LocationHandlers): void;
  getPermission(): Promise<LocationPermission>;
  /** Asks for foreground and then for background permission, unless location is switched off. */
  requestPermission(): Promise<LocationPermission>;
  /** Opens the app's page in the phone's settings, where a refused permission can be granted. */
  openSettings(): Promise<void>;
  /** Asks for foreground permission if necessary. Resolves to null if it is refused. */
  getCurrentPosition(): Promise<Coordinates | null>;
  /** Replaces all geofences. `onPresence` is called with the initial state of each. */
  setGeofences(geofences: Geofence[]): Promise<void>;
}
