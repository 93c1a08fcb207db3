import { expect, test } from './support/fixtures';
import { readBridgeCode } from './support/readBridgeCode';
import { SimulatedHouse } from './support/SimulatedHouse';
import { createEmail } from './support/TestUser';

test('a new user connects a bridge, and a raised target runs the boiler until the room is warm', async ({
  stack,
  openPhone,
}) => {
  const house = await SimulatedHouse.create(stack);
  const page = await openPhone({ email: createEmail() });
  const getButton = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  const getLivingC = async () => (await house.getState()).rooms.living.temperatureC;

  await getButton('I have Zigbee radiator valves').click();
  await getButton('Continue').click();
  await house.connectBridge(await readBridgeCode(page));

  await getButton('Add your first room').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Living');
  await page.getByRole('checkbox', { name: /^living\/window-side/ }).click();
  await page.getByRole('checkbox', { name: /^living\/sofa/ }).click();
  await getButton(/^Temperature/).click();
  await page.getByRole('radio', { name: /^living\/shelf/ }).click();
  await getButton('Add room').click();
  await expect(getButton('Living, 2 valves · sensor')).toBeVisible();

  await getButton(/^No boiler relay/).click();
  await page.getByRole('radio', { name: /^boiler/ }).click();
  await getButton('Yes, it is the boiler’s').click();
  await expect(getButton(/^Boiler off/)).toBeVisible();

  // The program's setpoint depends on the time of day, and is at most 20.5 °C.
  await house.setRoomTemperature('living', 20.7);
  await getButton('Back').click();
  await getButton(/^Living,/).click();
  const target = page.getByRole('slider', { name: 'Target' }).first();
  while (parseFloat((await target.getAttribute('aria-valuetext'))!) < 21.5)
    await getButton('Increase Target').click();
  await getButton('Back').click();

  await house.setControls({ speed: 30 });
  await getButton('Boiler on').click();
  await expect(getButton(/^Boiler on, For Living, since/)).toBeVisible();
  const initialC = await getLivingC();

  await expect(getButton(/^Boiler off/)).toBeVisible({ timeout: 90_000 });
  expect(await getLivingC()).toBeGreaterThan(initialC);
  expect(await house.getState()).toMatchObject({ boilerOn: false });
  await house.setControls({ bridgeRunning: false });
});
