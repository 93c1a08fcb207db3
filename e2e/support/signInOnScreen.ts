import type { Page } from '@playwright/test';

import type { ServerStack } from './ServerStack';
import { waitForHomeList } from './waitForHomeList';

/** For tests whose subject includes signing in. The others pass a user to `openPhone`. */
export async function signInOnScreen(page: Page, stack: ServerStack, email: string) {
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await page.getByRole('button', { name: 'E-mail me a code' }).click();
  await page.getByRole('textbox', { name: 'Sign-in code' }).fill(await stack.takeSignInCode(email));
  await waitForHomeList(page);
  return page;
}
