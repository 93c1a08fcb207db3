import type { Page } from '@playwright/test';

import { backdateDepartures } from '../support/backdateDepartures';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import {
  DISTANT_POSITION,
  HOME_POSITION,
  movePhone,
  revokeLocationPermission,
  setPromptAnswer,
} from '../support/phoneControls';
import { createEmail, TestUser } from '../support/TestUser';
import { OTHER_TIME_ZONE } from '../support/timeZones';

async function scrollToEdge(page: Page, edge: 'top' | 'bottom') {
  await page.mouse.move(10, 300);
  await page.mouse.wheel(0, edge === 'top' ? -2000 : 2000);
}

test('geolocation, from the explainer to geo-away @main', async ({ stack, user, openPhone, t }) => {
  const home = await user.createHome();
  await user.createHome({ name: 'Lake house' });
  await user.pairThermostat(home);
  const member = await TestUser.create(stack, createEmail('ada'));
  await member.callApi('PATCH', '/account', { displayName: 'Ada' });
  await user.addMember(home, member);
  const page = await openPhone(user);
  const getButton = (name: string) => page.getByRole('button', { name, exact: true });

  await page.getByRole('tab', { name: t('common.tabs.geolocation') }).click();
  await captureScreen(page, 'geolocation-explainer');
  await getButton(t('common.continue')).click();
  await setPromptAnswer(page, 'always');
  await page.getByRole('switch', { name: t('geolocation.participation.label') }).click();
  await page.getByText(t('locationDisclosure.title')).waitFor();
  await captureScreen(page, 'geolocation-disclosure');
  await getButton(t('common.continue')).click();
  await page.getByRole('switch', { name: t('geolocation.participation.label') }).waitFor();
  await captureScreen(page, 'geolocation-not-set-up');
  await getButton(t('geolocation.area.useMyPosition')).click();
  await captureScreen(page, 'geolocation-draft');
  await getButton(t('geolocation.area.save')).click();
  await page.getByText(t('geolocation.status.homeDetail')).waitFor();

  await member.callApi('PUT', `/homes/${home.id}/participation`, { participating: true });
  await member.callApi('POST', `/homes/${home.id}/presence`, { presence: 'away' });
  await page.getByText(t('geolocation.area.saved')).waitFor({ state: 'hidden' });
  await captureScreen(page, 'geolocation-home');
  await scrollToEdge(page, 'bottom');
  await captureScreen(page, 'geolocation-members');

  await scrollToEdge(page, 'top');
  await movePhone(page, DISTANT_POSITION);
  await page.getByText(/Eco starts in/).waitFor();
  await captureScreen(page, 'geolocation-countdown');
  await backdateDepartures(stack, home);
  await getButton(t('geolocation.awayBanner.resume')).waitFor();
  await captureScreen(page, 'geolocation-away');
  await page.getByRole('tab', { name: t('common.tabs.homes') }).click();
  await captureScreen(page, 'geolocation-away-banner');
});

test('geolocation problems', async ({ user, openPhone, t }) => {
  const home = await user.createHome();
  await user.pairThermostat(home);
  await user.callApi('PUT', `/homes/${home.id}`, HOME_POSITION);
  const page = await openPhone(user);
  const getButton = (name: string) => page.getByRole('button', { name, exact: true });
  await page.getByRole('tab', { name: t('common.tabs.geolocation') }).click();
  await getButton(t('common.continue')).click();
  await page.getByRole('switch', { name: t('geolocation.participation.label') }).click();
  await page.getByText(t('geolocation.status.homeDetail')).waitFor();

  await page.getByRole('tab', { name: t('common.tabs.homes') }).click();
  await revokeLocationPermission(page);
  await captureScreen(page, 'geolocation-revoked-banner');
  await getButton(t('geolocation.revokedBanner.action')).click();
  await captureScreen(page, 'geolocation-permission');

  await page.getByRole('switch', { name: t('geolocation.homeSwitch.label') }).click();
  await page.getByText(t('geolocation.status.turnedOff')).waitFor();
  await scrollToEdge(page, 'top');
  await captureScreen(page, 'geolocation-turned-off');

  await getButton(t('geolocation.area.coordinates')).click();
  await page.getByRole('textbox', { name: t('geolocation.coordinates.latitude') }).fill('145,46');
  await getButton(t('common.save')).click();
  await captureScreen(page, 'geolocation-coordinates-error');
});

test('geolocation as a member', async ({ stack, user, openPhone, t }) => {
  const page = await openPhone(user);
  await page.getByRole('tab', { name: t('common.tabs.geolocation') }).click();
  await captureScreen(page, 'geolocation-no-home');

  const owner = await TestUser.create(stack, createEmail('maximiliane.von.hohenberg'));
  const home = await owner.createHome({ name: 'Lake house', timeZone: OTHER_TIME_ZONE });
  await owner.callApi('PUT', `/homes/${home.id}`, HOME_POSITION);
  await owner.callApi('PUT', `/homes/${home.id}/participation`, { participating: true });
  await owner.addMember(home, user);
  await page.getByRole('button', { name: t('common.continue') }).click();
  await captureScreen(page, 'geolocation-member');

  await page.context().setOffline(true);
  await page
    .getByRole('switch', { name: t('geolocation.participation.label'), disabled: true })
    .waitFor();
  await captureScreen(page, 'geolocation-no-connection');
});
