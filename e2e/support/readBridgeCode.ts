import type { Page } from '@playwright/test';

/** Returns the code that ends the command on the connect screen. */
export async function readBridgeCode(page: Page) {
  const command = await page.getByText(/^tepore-bridge connect/).innerText();
  return command.split(' ').at(-1)!;
}
