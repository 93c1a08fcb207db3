import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';
import { join } from 'node:path';

import { findTextFaults } from './findTextFaults';
import { setPhoneLocale } from './phoneControls';
import { waitForStableLayout } from './waitForStableLayout';

const SMALL_VIEWPORT = { width: 320, height: 568 };

async function saveScreenshot(page: Page, directoryName: string, name: string) {
  await waitForStableLayout(page);
  const path = join('screenshots', directoryName, `${name}.png`);
  expect.soft(await findTextFaults(page), `text faults in ${path}`).toEqual([]);
  await page.screenshot({ path });
}

async function findAccessibilityFaults(page: Page) {
  // Describing the passed checks and running `region`, which is never serious, take the most time.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'], rules: { region: { enabled: false } } })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

async function saveVariants(page: Page, name: string) {
  const viewport = page.viewportSize()!;
  const locale = await page.evaluate(() => navigator.languages[0]);

  await page.setViewportSize(SMALL_VIEWPORT);
  await saveScreenshot(page, 'screens-small', name);
  await setPhoneLocale(page, 'de');
  await saveScreenshot(page, 'screens-german', name);
  await page.setViewportSize(viewport);
  await setPhoneLocale(page, 'ar');
  await saveScreenshot(page, 'screens-arabic', name);
  await setPhoneLocale(page, locale);
  await waitForStableLayout(page);
}

/**
 * Saves `screenshots/screens/<name>.png`. In a test tagged `@main` it also saves the same state at
 * 320 px, in German at 320 px and in Arabic. Clipped text, overlapping text and a serious axe
 * finding fail the test.
 */
export async function captureScreen(page: Page, name: string) {
  await saveScreenshot(page, 'screens', name);
  expect.soft(await findAccessibilityFaults(page), `accessibility faults in ${name}`).toEqual([]);
  if (test.info().tags.includes('@main')) await saveVariants(page, name);
}
