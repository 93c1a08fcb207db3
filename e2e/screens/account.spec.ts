import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { revokePushPermission } from '../support/phoneControls';
import { createEmail, TestUser } from '../support/TestUser';
import { captureSheet } from '../support/thermostatScreens';

test('account @main', async ({ user, openPhone, t }) => {
  const page = await openPhone(user);

  await page.getByRole('tab', { name: t('common.tabs.account') }).click();
  await page.getByRole('switch', { name: t('account.notifications.kinds.geoAway') }).click();
  await captureScreen(page, 'account');

  await page.getByRole('button', { name: t('account.name.add') }).click();
  await page.getByRole('textbox', { name: t('account.name.label') }).fill('Ada');
  await captureScreen(page, 'account-name');
  await page.getByRole('button', { name: t('common.save') }).click();

  await captureSheet(
    page.getByRole('button', { name: t('preferences.language') }),
    'account-language',
  );

  await page.getByRole('button', { name: t('account.signOut.action') }).click();
  await captureScreen(page, 'account-sign-out');
});

test('account with notifications refused and while loading', async ({
  stack,
  user,
  openPhone,
  t,
}) => {
  const page = await openPhone(user);
  await page.getByRole('tab', { name: t('common.tabs.account') }).click();
  await revokePushPermission(page);
  await page.getByText(t('account.notifications.unavailable')).waitFor();
  await captureScreen(page, 'account-notifications-refused');

  // Clears only `account`: without `sessionId`, the app signs out.
  await page.addInitScript(() => {
    const sessionCache = JSON.parse(localStorage.getItem('tepore.session')!);
    sessionCache.state.account = null;
    localStorage.setItem('tepore.session', JSON.stringify(sessionCache));
  });
  await page.route(`${stack.apiUrl}/**`, () => {});
  await page.reload();
  await page.getByRole('heading', { name: t('account.title'), exact: true }).waitFor();
  await captureScreen(page, 'account-loading');
});

test('delete account @main', async ({ stack, user, openPhone, t }) => {
  const friend = await TestUser.create(stack, createEmail('ada'));
  await friend.callApi('PATCH', '/account', { displayName: 'Ada' });
  await user.addMember(await user.createHome(), friend);
  await user.createHome({ name: 'Mountain cabin' });
  await friend.addMember(await friend.createHome({ name: 'Lake house' }), user);
  const page = await openPhone(user);
  const transferOption = page.getByRole('radio', {
    name: t('account.deletion.transferTo', { member: 'Ada' }),
  });

  await page.goto('/delete-account');
  await transferOption.waitFor();
  await captureScreen(page, 'delete-account');

  await transferOption.click();
  await page.getByRole('button', { name: t('account.deletion.action') }).click();
  await captureScreen(page, 'delete-account-confirmation');
});
