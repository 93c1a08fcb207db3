import type { Page } from '@playwright/test';

import type { Coordinates, LocationPermission } from '@/services/LocationService';

import type { FakeLocationService } from '../../dev/standIns/FakeLocationService';
import type { FakePushService } from '../../dev/standIns/FakePushService';

declare const teporeDev: { location: FakeLocationService; push: FakePushService };

/** Where the fake phone starts. */
export const HOME_POSITION = { lat: 45.4642, lng: 9.19 };
export const DISTANT_POSITION = { lat: 45.5, lng: 9.19 };

export function movePhone(page: Page, position: Coordinates) {
  return page.evaluate((value) => teporeDev.location.setPosition(value), position);
}

export function setPromptAnswer(page: Page, answer: LocationPermission) {
  return page.evaluate((value) => teporeDev.location.setPromptAnswer(value), answer);
}

export function revokeLocationPermission(
  page: Page,
  permission: LocationPermission = 'whileInUse',
) {
  return page.evaluate((value) => {
    teporeDev.location.setPermission(value);
    return teporeDev.location.runBackgroundRefresh();
  }, permission);
}

export function revokePushPermission(page: Page) {
  return page.evaluate(() => {
    teporeDev.push.registration = null;
    // The app registers again when it returns to the foreground.
    document.dispatchEvent(new Event('visibilitychange'));
  });
}

export function tapNotification(page: Page, data: Record<string, string>) {
  return page.evaluate((value) => teporeDev.push.tapNotification(value), data);
}

/** Changes the phone's language and region until the page is reloaded. */
export function setPhoneLocale(page: Page, locale: string) {
  return page.evaluate((value) => {
    Object.defineProperty(navigator, 'languages', { value: [value], configurable: true });
    window.dispatchEvent(new Event('languagechange'));
  }, locale);
}

export function removeServerPushSupport(page: Page) {
  return page.evaluate(() => {
    teporeDev.push.isServerSupported = false;
    document.dispatchEvent(new Event('visibilitychange'));
  });
}
