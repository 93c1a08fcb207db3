import type { Page } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { removeServerPushSupport } from '../support/phoneControls';

const OTHER_SERVER = 'heat.example.com';

/** Answers the browser's requests to `OTHER_SERVER` from the API at `apiUrl`. */
function routeOtherServer(page: Page, apiUrl: string) {
  return page.route(`https://${OTHER_SERVER}/**`, async (route) => {
    const url = apiUrl + new URL(route.request().url()).pathname;
    await route.fulfill({ response: await route.fetch({ url }) });
  });
}

test('use another server @main', async ({ stack, openPhone, t }) => {
  const page = await openPhone();
  await routeOtherServer(page, stack.apiUrl);
  const addressField = page.getByRole('textbox', { name: t('server.addressLabel') });

  await page.getByRole('link', { name: t('server.useAnother') }).click();
  await addressField.fill(`${OTHER_SERVER}/app`);
  await addressField.press('Enter');
  await page.getByText(t('server.errors.wrongPath', { server: `${OTHER_SERVER}/app` })).waitFor();
  await captureScreen(page, 'server-error');

  await addressField.fill('Heat.Example.com/');
  await addressField.press('Enter');
  await page.getByText(t('server.current', { server: OTHER_SERVER })).waitFor();
  await page.reload();
  await page.getByText(t('server.current', { server: OTHER_SERVER })).waitFor();
  await captureScreen(page, 'sign-in-other-server');
});

test('switch server while signed in @main', async ({ stack, user, openPhone, t }) => {
  const page = await openPhone(user);
  await routeOtherServer(page, stack.apiUrl);
  await page.getByRole('tab', { name: t('common.tabs.account') }).click();
  await removeServerPushSupport(page);
  await page.getByText(t('server.noPush.title')).waitFor();
  await captureScreen(page, 'account-alerts-by-mail');
  await page.getByText(t('account.deletion.action')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'account-about');

  await page.goto(`/join?server=https://${OTHER_SERVER}`);
  await page.getByText(t('server.switch.title')).waitFor();
  await captureScreen(page, 'server-switch');

  await page.getByRole('button', { name: t('server.switch.confirm') }).click();
  await page.getByText(t('server.current', { server: OTHER_SERVER })).waitFor();
});
