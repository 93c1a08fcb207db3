import type { Page } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { createEmail, TestUser } from '../support/TestUser';
import { closeSheet } from '../support/thermostatScreens';

async function captureOpenSheet(page: Page, title: string, name: string) {
  await page.getByRole('dialog', { name: title, exact: true }).waitFor();
  await captureScreen(page, name);
}

test('home menu @main', async ({ stack, user, openPhone, t }) => {
  const home = await user.createHome();
  await user.pairThermostat(home);
  await user.addMember(home, await TestUser.create(stack, createEmail('leo')));
  const page = await openPhone(user);
  const menuButton = page.getByRole('button', { name: t('homeMenu.open', { home: home.name }) });
  const chooseAction = async (name: string) => {
    await closeSheet(page);
    await menuButton.click();
    await page.getByRole('button', { name }).click();
  };

  await menuButton.click();
  await captureOpenSheet(page, home.name, 'home-menu');
  await chooseAction(t('homeMenu.rename'));
  await captureOpenSheet(page, t('homeMenu.rename'), 'home-menu-rename');
  await chooseAction(t('sharing.transfer.action'));
  await captureOpenSheet(page, t('sharing.transfer.newOwner'), 'home-menu-transfer');
  await chooseAction(t('homeMenu.delete.action'));
  await captureOpenSheet(page, t('homeMenu.delete.title', { home: home.name }), 'home-menu-delete');
  await chooseAction(t('common.timeZone'));
  await captureOpenSheet(page, t('common.timeZone'), 'home-menu-time-zone-list');
  const searchField = page.getByRole('textbox', { name: t('common.search') });
  await searchField.fill('Atlantis');
  await captureScreen(page, 'home-menu-time-zone-no-match');
  await searchField.fill('Tokyo');
  await page.getByRole('radio', { name: 'Tokyo' }).click();
  await captureOpenSheet(
    page,
    t('homeMenu.timeZone.title', { zone: 'Tokyo' }),
    'home-menu-time-zone',
  );
});

test('sharing as the owner @main', async ({ stack, user, openPhone, t }) => {
  const home = await user.createHome();
  const member = await TestUser.create(stack, createEmail('ada'));
  await member.callApi('PATCH', '/account', { displayName: 'Ada' });
  await user.addMember(home, member);
  const expiredEmail = createEmail('leo');
  await user.callApi('POST', `/homes/${home.id}/invites`, { email: createEmail('guest') });
  await user.callApi('POST', `/homes/${home.id}/invites`, { email: expiredEmail });
  await stack.runSql('UPDATE invites SET expires_at = now() WHERE email = $1', [expiredEmail]);
  const page = await openPhone(user);

  await page.goto(`/homes/${home.id}/sharing`);
  await page.getByText(expiredEmail).waitFor();
  await captureScreen(page, 'sharing');

  await page.getByRole('button', { name: expiredEmail }).click();
  await captureOpenSheet(page, expiredEmail, 'sharing-expired-invite');
  await closeSheet(page);

  await page.getByRole('button', { name: member.email }).click();
  await captureOpenSheet(page, 'Ada', 'sharing-member-actions');
  await page.getByRole('button', { name: t('sharing.remove.action') }).click();
  await captureOpenSheet(page, t('sharing.remove.title', { member: 'Ada' }), 'sharing-remove');
  await closeSheet(page);

  await page.getByRole('textbox', { name: t('sharing.form.emailLabel') }).fill(member.email);
  await page.getByRole('button', { name: t('sharing.form.send') }).click();
  await page.getByText(t('errors.codes.already_member')).waitFor();
  await captureScreen(page, 'sharing-error');

  await page.route(`${stack.apiUrl}/**`, (route) => route.abort());
  await page.reload();
  await page.getByText(t('errors.connection.noConnection'), { exact: true }).last().waitFor();
  await captureScreen(page, 'sharing-no-connection');
});

test('sharing as a member', async ({ stack, user, openPhone, t }) => {
  const owner = await TestUser.create(stack, createEmail('ada'));
  const home = await owner.createHome();
  await owner.addMember(home, user);
  const page = await openPhone(user);

  await page.getByRole('button', { name: t('homeMenu.open', { home: home.name }) }).click();
  await captureOpenSheet(page, home.name, 'home-menu-member');
  await page.getByRole('button', { name: t('homeMenu.leave.action') }).click();
  await captureOpenSheet(page, t('homeMenu.leave.title', { home: home.name }), 'home-menu-leave');

  await page.goto(`/homes/${home.id}/sharing`);
  await page.getByText(t('sharing.ownerOnly')).waitFor();
  await captureScreen(page, 'sharing-member');

  await owner.callApi('DELETE', `/homes/${home.id}`);
  await page.getByText(t('sharing.homeRemovedTitle')).waitFor();
  await captureScreen(page, 'sharing-home-removed');
});

test('invites @main', async ({ stack, user, openPhone, t }) => {
  const owner = await TestUser.create(stack, createEmail('ada'));
  await owner.callApi('PATCH', '/account', { displayName: 'Ada' });
  const home = await owner.createHome({ name: 'Lake house' });
  const page = await openPhone(user);
  await owner.callApi('POST', `/homes/${home.id}/invites`, { email: user.email });

  await page.getByRole('heading', { name: home.name }).waitFor();
  await captureScreen(page, 'invites-offer');

  await page.getByRole('button', { name: t('invites.buttonLabel', { count: 1 }) }).click();
  await captureScreen(page, 'invites');

  await page.getByRole('button', { name: t('invites.declineLabel', { home: home.name }) }).click();
  await page.getByText(t('invites.emptyTitle')).waitFor();
  await captureScreen(page, 'invites-empty');

  await page.route(`${stack.apiUrl}/invites`, (route) => route.abort());
  await page.reload();
  await page.getByText(t('invites.loadFailed')).waitFor();
  await captureScreen(page, 'invites-error');
});
