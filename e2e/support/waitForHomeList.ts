import { expect, type Page } from '@playwright/test';

/** Waits until the Home list is the screen on display, whatever its title and language. */
export async function waitForHomeList(page: Page) {
  await expect(page.getByRole('tab').first()).toHaveAttribute('aria-selected', 'true');
}
