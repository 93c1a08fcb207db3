import type { Page } from '@playwright/test';

import type { HomeList } from '@/api/generated';

import { expect, test } from './support/fixtures';
import {
  DISTANT_POSITION,
  HOME_POSITION,
  movePhone,
  setPromptAnswer,
  tapNotification,
} from './support/phoneControls';
import { backdateDepartures } from './support/backdateDepartures';
import { TestUser } from './support/TestUser';

const getParticipationSwitch = (page: Page) =>
  page.getByRole('switch', { name: 'My device participates' });

async function startParticipation(page: Page) {
  await page.getByRole('tab', { name: 'Geolocation' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await getParticipationSwitch(page).click();
  await expect(getParticipationSwitch(page)).toBeEnabled();
  await expect(getParticipationSwitch(page)).toBeChecked();
}

test('acceptance 9: eco starts when both members are away, and ends when one returns', async ({
  stack,
  user,
  openPhone,
}) => {
  const home = await user.createHome();
  const { device } = await user.pairThermostat(home);
  const member = await TestUser.create(stack);
  await user.addMember(home, member);
  const [ownerPage, memberPage] = await Promise.all([openPhone(user), openPhone(member)]);
  await startParticipation(ownerPage);
  await ownerPage.getByRole('button', { name: 'Use my position' }).click();
  await ownerPage.getByRole('button', { name: 'Save location' }).click();
  await startParticipation(memberPage);

  await movePhone(ownerPage, DISTANT_POSITION);
  await movePhone(memberPage, DISTANT_POSITION);
  await expect(ownerPage.getByText(/Eco starts in 10\smin/)).toBeVisible();
  await backdateDepartures(stack, home);

  await ownerPage.getByRole('tab', { name: 'Homes' }).click();
  const card = ownerPage.getByRole('button', { name: /^Living,/ });
  await expect(card).toContainText('16.0°');
  await expect.poll(() => device.getState()).toMatchObject({ mode: 'geoAway', setpointC: 16 });

  await movePhone(memberPage, HOME_POSITION);

  await expect(card).toContainText('Auto');
  await expect.poll(() => device.getState()).toMatchObject({ mode: 'auto' });
});

test('acceptance 10: a denied permission turns participation off and is explained', async ({
  user,
  openPhone,
}) => {
  await user.createHome();
  const page = await openPhone(user);
  await setPromptAnswer(page, 'denied');
  await page.getByRole('tab', { name: 'Geolocation' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();

  await getParticipationSwitch(page).click();
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByText(/Location access is denied/)).toBeInViewport();
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  await expect(getParticipationSwitch(page)).not.toBeChecked();
});

test('an arrival without a connection resumes Auto once the connection returns', async ({
  stack,
  user,
  openPhone,
}) => {
  const home = await user.createHome();
  const { device } = await user.pairThermostat(home);
  await user.callApi('PUT', `/homes/${home.id}`, HOME_POSITION);
  const page = await openPhone(user);
  await startParticipation(page);
  await movePhone(page, DISTANT_POSITION);
  await expect(page.getByText(/Eco starts in/)).toBeVisible();
  await backdateDepartures(stack, home);
  await expect.poll(() => device.getState()).toMatchObject({ mode: 'geoAway' });

  await page.context().setOffline(true);
  await movePhone(page, HOME_POSITION);
  expect(await device.getState()).toMatchObject({ mode: 'geoAway' });
  await page.context().setOffline(false);

  await expect.poll(() => device.getState()).toMatchObject({ mode: 'auto' });
});

test('the owner drags the pin and saves it', async ({ user, openPhone }) => {
  const home = await user.createHome();
  await user.callApi('PUT', `/homes/${home.id}`, HOME_POSITION);
  const page = await openPhone(user);
  await startParticipation(page);
  const map = page.getByRole('img', { name: /^Map/ });

  await map.dragTo(map, { targetPosition: { x: 260, y: 40 }, steps: 5 });
  await page.getByRole('button', { name: 'Save location' }).click();

  await expect(page.getByText('Location saved.').first()).toBeVisible();
  const { homes } = await user.callApi<HomeList>('GET', '/homes');
  expect(homes[0]?.lat).toBeGreaterThan(HOME_POSITION.lat);
  expect(homes[0]?.lng).toBeGreaterThan(HOME_POSITION.lng);
});

test('tapping a notification opens its thermostat', async ({ user, openPhone }) => {
  const home = await user.createHome();
  const { thermostat } = await user.pairThermostat(home);
  const page = await openPhone(user);

  await tapNotification(page, { event: 'frostRisk', homeId: home.id, thermostatId: thermostat.id });

  await expect(page.getByRole('heading', { name: 'Living' })).toBeVisible();
});
