import { expect } from '@playwright/test';

import type { SimulatedDevice } from './SimulatedDevice';

/** Waits until the rooms' devices hold `expectedC`: one setpoint for all, or one for each. */
export async function expectSetpoints(
  rooms: { device: SimulatedDevice }[],
  expectedC: number | (number | null)[],
) {
  const listSetpoints = () =>
    Promise.all(rooms.map(async ({ device }) => (await device.getState()).setpointC));
  await expect
    .poll(listSetpoints)
    .toEqual(Array.isArray(expectedC) ? expectedC : rooms.map(() => expectedC));
}
