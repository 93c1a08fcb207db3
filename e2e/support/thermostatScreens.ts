import type { Locator, Page } from '@playwright/test';

import { buildProgram } from '../../dev/testing/programFixtures';
import { captureScreen } from './captureScreen';

interface Point {
  x: number;
  y: number;
}

const SWIPE_STEP_COUNT = 12;

export const SIX_BAND_PROGRAM = buildProgram({
  '00:00': 16,
  '06:30': 21,
  '08:30': 17,
  '10:30': 20,
  '17:00': 21,
  '22:30': 16,
});

export async function openDetail(page: Page, thermostatName = 'Living') {
  await page.getByRole('button', { name: new RegExp(`^${thermostatName}`) }).click();
  return page;
}

/** Returns the point at `widthFraction` of the element's width, halfway down. */
export async function getPoint(locator: Locator, widthFraction = 0.5): Promise<Point> {
  await locator.tap({ trial: true });
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width * widthFraction, y: y + height / 2 };
}

/** Moves a finger in a straight line. Playwright's own touchscreen can only tap. */
export async function swipeFinger(
  page: Page,
  start: Point,
  translation: Point,
  beforeRelease?: () => Promise<void>,
) {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  for (let step = 1; step <= SWIPE_STEP_COUNT; step += 1) {
    const x = start.x + (translation.x * step) / SWIPE_STEP_COUNT;
    const y = start.y + (translation.y * step) / SWIPE_STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x, y }] });
  }
  await beforeRelease?.();
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Taps the backdrop. The Escape key would leave a focus ring in later captures. */
export async function closeSheet(page: Page) {
  await page.touchscreen.tap(5, 5);
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

/** Opens a sheet with `opener`, captures it and dismisses it. */
export async function captureSheet(opener: Locator, name: string) {
  const page = opener.page();
  await opener.click();
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, name);
  await closeSheet(page);
}
