import type { Locator } from '@playwright/test';

import type { Thermostat } from '@/api/generated';

import { captureScreen } from './captureScreen';

/** Maps a capture name to the path of each screen that shows data of a home. */
function getScreenPaths({ id, homeId }: Thermostat) {
  return {
    'home-list': '/',
    detail: `/thermostats/${id}`,
    program: `/thermostats/${id}/program`,
    holiday: `/thermostats/${id}/holiday`,
    'home-holiday': `/homes/${homeId}/holiday`,
    history: `/thermostats/${id}/history`,
    settings: `/thermostats/${id}/settings`,
    geolocation: '/geolocation',
    sharing: `/homes/${homeId}/sharing`,
    invites: '/invites',
    'delete-account': '/delete-account',
  };
}

/** Loads each screen, waits for `readyIndicator` and captures it as `<namePrefix>-<screen>`. */
export async function captureEveryScreen(
  readyIndicator: Locator,
  thermostat: Thermostat,
  namePrefix: string,
  extraPaths: Record<string, string> = {},
) {
  const page = readyIndicator.page();
  for (const [name, path] of Object.entries({ ...getScreenPaths(thermostat), ...extraPaths })) {
    await page.goto(path);
    await readyIndicator.filter({ visible: true }).first().waitFor();
    await captureScreen(page, `${namePrefix}-${name}`);
  }
}
