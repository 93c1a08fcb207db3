import { buildHoliday } from '../support/buildHoliday';
import { captureEveryScreen } from '../support/captureEveryScreen';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { HOME_POSITION } from '../support/phoneControls';
import { TestUser } from '../support/TestUser';
import { captureSheet, openDetail, SIX_BAND_PROGRAM } from '../support/thermostatScreens';

// Each has the maximum of 24 characters, and no space at which to wrap.
const HOME_NAME = 'Wochenendhausgrundstücke';
const ROOM_NAME = 'Dachgeschossschlafzimmer';
const MEMBER_NAME = 'Wolfeschlegelsteinhausen';

test('24-character names, a 12-hour clock and Fahrenheit @main', async ({
  stack,
  user,
  openPhone,
  t,
}) => {
  test.slow();
  const home = await user.createHome({ name: HOME_NAME });
  await user.callApi('PUT', `/homes/${home.id}`, HOME_POSITION);
  const { thermostat } = await user.pairThermostat(home, ROOM_NAME);
  const member = await TestUser.create(stack);
  await member.callApi('PATCH', '/account', { displayName: MEMBER_NAME });
  await user.addMember(home, member);
  await member.runCommand(thermostat, 'program', SIX_BAND_PROGRAM);
  await member.runCommand(thermostat, 'holiday', buildHoliday(2));
  const otherHome = await member.createHome({ name: HOME_NAME });
  await member.callApi('POST', `/homes/${otherHome.id}/invites`, { email: user.email });
  const page = await openPhone(user);
  const getButton = (name: string) => page.getByRole('button', { name, exact: true });

  await page.getByRole('tab', { name: t('common.tabs.geolocation') }).click();
  await getButton(t('common.continue')).click();
  await page.getByRole('tab', { name: t('common.tabs.account') }).click();
  await page.getByRole('radio', { name: t('preferences.fahrenheit') }).click();
  await page.getByRole('button', { name: t('preferences.clock') }).click();
  await captureScreen(page, 'account-clock');
  await page.getByRole('radio', { name: t('preferences.twelveHour') }).click();

  const loadedPage = page.locator('body:not(:has([aria-busy=true]))');
  await captureEveryScreen(loadedPage.getByRole('heading'), thermostat, 'long');

  await page.goto('/');
  await openDetail(page, ROOM_NAME);
  await captureSheet(getButton(t('actions.names.homeLate')), 'long-home-late');
  await captureSheet(page.getByRole('switch'), 'long-power-confirmation');
});
