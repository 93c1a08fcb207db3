import type { ComponentType } from 'react';

import type { DateTimePickerProps } from './DateTimePicker';
import type { HomeMapProps } from './HomeMap';
import type { LocationService } from './LocationService';
import type { PushService } from './PushService';
import type { QrScannerProps } from './QrScanner';
import type { TokenStorage } from './TokenStorage';

/** What the entry point hands to the app: everything that depends on the phone or the deployment. */
export interface Services {
  /** The default server. Requests go to `getServerUrl()`. */
  apiUrl: string;
  privacyPolicyUrl: string;
  appVersion: string;
  tokenStorage: TokenStorage;
  location: LocationService;
  push: PushService;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  HomeMap: ComponentType<HomeMapProps>;
  QrScanner: ComponentType<QrScannerProps>;
}

// Not a React context, because background tasks and the API client run outside React.
let currentServices: Services | undefined;

export function setServices(services: Services): void {
  currentServices = services;
}

export function getServices(): Services {
  if (!currentServices) throw new Error('getServices was called before setServices.');
  return currentServices;
}
