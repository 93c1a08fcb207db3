import { getMetersPerLongitudeDegree, METERS_PER_LATITUDE_DEGREE } from '@/services/HomeMap';
import type {
  Coordinates,
  Geofence,
  LocationHandlers,
  LocationPermission,
  LocationService,
  ReportedPresence,
} from '@/services/LocationService';

export const INITIAL_POSITION: Coordinates = { lat: 45.4642, lng: 9.19 };

function getPresence(position: Coordinates, geofence: Geofence): ReportedPresence {
  const northM = (position.lat - geofence.lat) * METERS_PER_LATITUDE_DEGREE;
  const eastM = (position.lng - geofence.lng) * getMetersPerLongitudeDegree(geofence.lat);
  return Math.hypot(northM, eastM) <= geofence.radiusM ? 'home' : 'away';
}

/** A phone whose position and permission a developer or a test sets. */
export class FakeLocationService implements LocationService {
  geofences: Geofence[] = [];
  private position = INITIAL_POSITION;
  // Granted by default, or reloading the preview would count as a revoked permission.
  private permission: LocationPermission = 'always';
  private promptAnswer: LocationPermission = 'always';
  private handlers?: LocationHandlers;

  /** Moves the phone, and reports each geofence that it crosses. */
  async setPosition(position: Coordinates): Promise<void> {
    const crossedGeofences = this.geofences.filter(
      (geofence) => getPresence(position, geofence) !== getPresence(this.position, geofence),
    );
    this.position = position;
    await this.reportPresence(crossedGeofences);
  }

  /** Changes the permission as the phone's settings do. */
  setPermission(permission: LocationPermission): void {
    this.permission = permission;
  }

  /** Makes the permission undetermined, and sets what the user will choose when asked. */
  setPromptAnswer(answer: LocationPermission): void {
    this.permission = 'undetermined';
    this.promptAnswer = answer;
  }

  async runBackgroundRefresh(): Promise<void> {
    await this.handlers?.onBackgroundRefresh();
  }

  setHandlers(handlers: LocationHandlers): void {
    this.handlers = handlers;
  }

  getPermission(): Promise<LocationPermission> {
    return Promise.resolve(this.permission);
  }

  requestPermission(): Promise<LocationPermission> {
    if (this.permission === 'undetermined') this.permission = this.promptAnswer;
    return this.getPermission();
  }

  /** Acts as a user who goes on to grant the permission there. */
  openSettings(): Promise<void> {
    this.permission = 'always';
    return Promise.resolve();
  }

  async getCurrentPosition(): Promise<Coordinates | null> {
    const permission = await this.requestPermission();
    if (permission === 'locationOff') throw new Error('Location services are disabled');
    return permission === 'denied' ? null : this.position;
  }

  setGeofences(geofences: Geofence[]): Promise<void> {
    this.geofences = geofences;
    // The OS resolves the registration without waiting for the initial events.
    void this.reportPresence(geofences);
    return Promise.resolve();
  }

  private async reportPresence(geofences: Geofence[]): Promise<void> {
    if (this.permission !== 'always') return;
    for (const geofence of geofences) {
      await this.handlers?.onPresence(geofence.homeId, getPresence(this.position, geofence));
    }
  }
}
