import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';
import { join } from 'node:path';

// Longer than any slide or cross-fade. Playwright cannot observe animations that scripts drive.
const ANIMATION_DURATION_MS = 600;

/** Saves `screenshots/<project>/<name>.png`, and fails the test on a serious axe finding. */
export async function captureScreen(page: Page, name: string) {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({ path: join('screenshots', test.info().project.name, `${name}.png`) });

  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
  expect.soft(findings, `accessibility findings on ${name}`).toEqual([]);
}
