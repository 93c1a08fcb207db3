import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { createEmail } from '../support/TestUser';

test('slow start', async ({ openPhone, t }) => {
  const page = await openPhone();
  await page.addInitScript(() => {
    const readItem = localStorage.getItem.bind(localStorage);
    // AsyncStorage resolves with this value, so its read of the token never settles.
    const getItem = (key: string) =>
      key === 'tepore.dev.token' ? new Promise(() => {}) : readItem(key);
    Object.assign(Storage.prototype, { getItem });
  });
  await page.reload();
  await page.getByText(t('common.loading'), { exact: true }).waitFor();
  await captureScreen(page, 'startup');
});

test('render error', async ({ openPhone, t }) => {
  const page = await openPhone();
  await page.getByRole('textbox', { name: t('signIn.emailLabel') }).fill(createEmail());
  await page.evaluate(() => {
    // The next screen formats its countdown, and React logs the resulting error.
    Object.assign(Intl, { NumberFormat: undefined });
    console.error = () => {};
  });
  await page.getByRole('button', { name: t('signIn.requestCode') }).click();
  await page.getByRole('heading', { name: t('common.crash.title') }).waitFor();
  await captureScreen(page, 'crash');
});
