import type { Page } from '@playwright/test';

export function clearSnapshotOnLoad(page: Page) {
  return page.addInitScript(() => localStorage.removeItem('tepore.snapshot'));
}
