import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { createEmail } from '../support/TestUser';

test('sign-in @main', async ({ stack, openPhone, t }) => {
  const email = createEmail();
  const page = await openPhone();
  const requestButton = page.getByRole('button', { name: t('signIn.requestCode') });
  await requestButton.waitFor();
  await captureScreen(page, 'sign-in');

  await requestButton.click();
  await captureScreen(page, 'sign-in-error');

  await page.getByRole('textbox', { name: t('signIn.emailLabel') }).fill(email);
  await requestButton.click();
  const code = await stack.takeSignInCode(email);
  const codeField = page.getByRole('textbox', { name: t('signIn.codeLabel') });
  await codeField.waitFor();
  await captureScreen(page, 'verify-code');

  await codeField.fill(code === '482913' ? '482914' : '482913');
  await page.getByText(t('errors.codes.sign_in_code_invalid')).waitFor();
  await captureScreen(page, 'verify-code-error');
});

test('pairing @main', async ({ user, openPhone, t }) => {
  const page = await openPhone(user);
  const addButton = page.getByRole('button', { name: t('homeList.addFirst') });
  await addButton.waitFor();
  await captureScreen(page, 'home-list-empty');

  await addButton.click();
  await captureScreen(page, 'add-thermostat');

  await page.getByRole('button', { name: t('addThermostat.scan') }).click();
  await captureScreen(page, 'scan-label');

  const scannerField = page.getByRole('textbox', { name: 'QR code content' });
  await scannerField.fill('https://example.com');
  await scannerField.press('Enter');
  await captureScreen(page, 'scan-label-unrecognized');

  await scannerField.fill('7KQ2M9XD0000');
  await scannerField.press('Enter');
  await page
    .getByRole('textbox', { name: t('addThermostat.nameLabel'), exact: true })
    .fill('Living');
  await page.getByRole('button', { name: t('addThermostat.submit') }).click();
  await page.getByText(t('errors.codes.code_unknown')).waitFor();
  await captureScreen(page, 'add-thermostat-error');
});

test('starting week @main', async ({ stack, user, openPhone, t }) => {
  await user.pairThermostats(await user.createHome(), ['Living', 'Kitchen']);
  const device = await stack.addDevice();
  const page = await openPhone(user);
  await page.goto('/add-thermostat');
  await page.getByRole('textbox', { name: t('addThermostat.codeLabel') }).fill(device.pairingCode);
  await page
    .getByRole('textbox', { name: t('addThermostat.nameLabel'), exact: true })
    .fill('Bedroom');
  await page.getByRole('button', { name: t('addThermostat.submit') }).click();

  await page.getByRole('radio', { name: t('program.startingWeek.kinds.bedroom') }).click();
  await captureScreen(page, 'starting-week');
  await page.getByRole('radio', { name: t('program.startingWeek.copy') }).click();
  await captureScreen(page, 'starting-week-copy');
});
