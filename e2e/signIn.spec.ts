import { test } from './support/fixtures';
import { createEmail } from './support/TestUser';
import { waitForHomeList } from './support/waitForHomeList';

test('the code still signs in after the app was closed', async ({ stack, openPhone }) => {
  const email = createEmail();
  const page = await openPhone();
  const codeField = page.getByRole('textbox', { name: 'Sign-in code' });
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await page.getByRole('button', { name: 'E-mail me a code' }).click();
  await codeField.waitFor();

  await page.goto('/');

  await codeField.fill(await stack.takeSignInCode(email));
  await waitForHomeList(page);
});
