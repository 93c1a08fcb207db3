import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { createEmail, TestUser } from './support/TestUser';

async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).click();
}

async function chooseFromHomeMenu(page: Page, name: string | RegExp) {
  await pressButton(page, 'Options for City flat');
  await pressButton(page, name);
}

async function confirmSheet(page: Page, title: string | RegExp, name: string) {
  await page.getByRole('dialog', { name: title }).getByRole('button', { name }).click();
}

test('acceptance 11: a member who accepts an invite sees the thermostats, but not Sharing edit or Unpair', async ({
  stack,
  user,
  openPhone,
}) => {
  await user.pairThermostat(await user.createHome());
  const memberEmail = createEmail('member');
  const ownerPhone = await openPhone(user);
  await chooseFromHomeMenu(ownerPhone, /^Sharing/);
  await ownerPhone.getByRole('textbox', { name: 'E-mail address' }).fill(memberEmail.toUpperCase());
  await pressButton(ownerPhone, 'Send invite');
  await expect(ownerPhone.getByText('Expires in 7 days')).toBeVisible();
  expect((await stack.takeMail(memberEmail)).text).toContain('City flat');

  const memberPhone = await openPhone({ email: memberEmail });
  await pressButton(memberPhone, 'Invites, 1 pending');
  await pressButton(memberPhone, 'Accept the invite to City flat');

  await expect(memberPhone.getByRole('button', { name: /^Living,/ })).toContainText('19.4°');
  await expect(ownerPhone.getByRole('button', { name: `${memberEmail}, Member` })).toBeVisible();

  await chooseFromHomeMenu(memberPhone, /^Sharing/);
  await expect(memberPhone.getByText('Only the owner can invite or remove people.')).toBeVisible();
  await expect(memberPhone.getByRole('button', { name: /Send invite|@example/ })).toBeHidden();

  await pressButton(memberPhone, 'Back');
  await pressButton(memberPhone, /^Living,/);
  await pressButton(memberPhone, 'Settings');
  await expect(memberPhone.getByText('Serial number')).toBeVisible();
  await expect(memberPhone.getByRole('button', { name: /Unpair/ })).toBeHidden();
});

test('an invite appears in an open empty state, and disappears when revoked', async ({
  user,
  openPhone,
}) => {
  const invitesPath = `/homes/${(await user.createHome()).id}/invites`;
  const guest = { email: createEmail('guest') };
  const guestPhone = await openPhone(guest);
  const acceptButton = guestPhone.getByRole('button', { name: 'Accept the invite to City flat' });

  const invite = await user.callApi<{ id: string }>('POST', invitesPath, guest);
  await expect(acceptButton).toBeVisible();

  await user.callApi('DELETE', `${invitesPath}/${invite.id}`);
  await expect(acceptButton).toBeHidden();
});

test.describe('with an owner and a member signed in', () => {
  let ownerPhone: Page;
  let memberPhone: Page;

  test.beforeEach(async ({ stack, user, openPhone }) => {
    const home = await user.createHome();
    const member = await TestUser.create(stack, createEmail('member'));
    await user.pairThermostat(home);
    await user.addMember(home, member);
    ownerPhone = await openPhone(user);
    memberPhone = await openPhone(member);
    await expect(memberPhone.getByRole('button', { name: /^Living,/ })).toBeVisible();
  });

  test('a new home name reaches the member', async () => {
    await chooseFromHomeMenu(ownerPhone, 'Rename home');
    await ownerPhone.getByRole('textbox', { name: 'Home name' }).fill('<b>Den</b> 🔥');
    await pressButton(ownerPhone, 'Save');

    await expect(memberPhone.getByRole('heading', { name: '<b>Den</b> 🔥' })).toBeVisible();
  });

  test('a removed member loses the home at once, and is told', async () => {
    await chooseFromHomeMenu(ownerPhone, /^Sharing/);
    await pressButton(ownerPhone, /, Member$/);
    await pressButton(ownerPhone, 'Remove from home');
    await confirmSheet(ownerPhone, /^Remove member/, 'Remove from home');

    await expect(memberPhone.getByText('Add your first thermostat')).toBeVisible();
    await expect(memberPhone.getByText('You were removed from City flat')).toBeVisible();
  });

  test('deleting the account hands the home to the chosen member', async () => {
    await ownerPhone.getByRole('tab', { name: 'Account' }).click();
    await pressButton(ownerPhone, 'Delete account');
    await ownerPhone.getByRole('radio', { name: /^Transfer to member/ }).click();
    await pressButton(ownerPhone, 'Delete account');
    await pressButton(ownerPhone, 'Delete permanently');

    await expect(ownerPhone.getByText('Your account was deleted.')).toBeVisible();
    await expect(ownerPhone.getByRole('button', { name: 'E-mail me a code' })).toBeVisible();
    await chooseFromHomeMenu(memberPhone, 'Sharing, 1 member');
    await expect(memberPhone.getByRole('button', { name: 'Send invite' })).toBeVisible();
  });
});
