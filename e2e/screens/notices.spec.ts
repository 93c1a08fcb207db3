import { backdateDepartures } from '../support/backdateDepartures';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { HOME_POSITION, revokeLocationPermission } from '../support/phoneControls';
import { createEmail, TestUser } from '../support/TestUser';

test('notices @main', async ({ stack, user, openPhone, t }) => {
  const owner = await TestUser.create(stack, createEmail('ada'));
  await owner.callApi('PATCH', '/account', { displayName: 'Ada' });
  const home = await owner.createHome();
  const homePath = `/homes/${home.id}`;
  await owner.pairThermostat(home);
  await owner.addMember(home, user);
  await owner.callApi('PUT', homePath, HOME_POSITION);
  await owner.callApi('PUT', `${homePath}/participation`, { participating: true });
  await owner.callApi('POST', `${homePath}/presence`, { presence: 'away' });
  await backdateDepartures(stack, home);
  const page = await openPhone(user);
  await page.getByText(t('geolocation.awayBanner.participantsTitle')).waitFor();

  await owner.callApi('POST', `${homePath}/presence`, { presence: 'unknown' });
  await page.getByText(t('notices.titles.ecoEnded', { home: home.name })).waitFor();
  await captureScreen(page, 'notice-eco-ended');

  await owner.callApi('DELETE', homePath);
  await page.getByText(t('notices.titles.homeDeleted', { home: home.name })).waitFor();
  await captureScreen(page, 'notice-home-deleted');
});

test('moving participation, and location off @main', async ({ stack, user, openPhone, t }) => {
  const home = await user.createHome();
  await user.pairThermostat(home);
  await user.callApi('PUT', `/homes/${home.id}`, HOME_POSITION);
  const otherPhone = await TestUser.create(stack, user.email);
  await otherPhone.callApi('PUT', `/homes/${home.id}/participation`, { participating: true });
  const page = await openPhone(user);
  await page.getByRole('tab', { name: t('common.tabs.geolocation') }).click();
  await page.getByRole('button', { name: t('common.continue') }).click();

  await page.getByRole('switch', { name: t('geolocation.participation.label') }).click();
  await captureScreen(page, 'geolocation-move-participation');
  await page.getByRole('button', { name: t('geolocation.participation.moveConfirm') }).click();
  await page.getByText(t('geolocation.status.homeDetail')).waitFor();

  await revokeLocationPermission(page, 'locationOff');
  await page.getByText(t('geolocation.status.waiting'), { exact: true }).waitFor();
  await captureScreen(page, 'geolocation-location-off');
});

test('an invite whose e-mail was refused @main', async ({ stack, user, openPhone, t }) => {
  const home = await user.createHome();
  const email = createEmail('maximiliane.von.hohenberg');
  await user.callApi('POST', `/homes/${home.id}/invites`, { email });
  const page = await openPhone(user);
  await page.goto(`/homes/${home.id}/sharing`);
  await page.getByText(t('sharing.invited.expiresIn', { count: 7 })).waitFor();

  await stack.runSql("UPDATE invites SET mail_status = 'refused' WHERE email = $1", [email]);
  await page.reload();
  await page.getByText(t('sharing.invited.mail.refused')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'sharing-refused-invite');
});
