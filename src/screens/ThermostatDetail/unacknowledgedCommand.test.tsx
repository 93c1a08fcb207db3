import { fireEvent, screen } from '@testing-library/react-native';

import { THERMOSTAT_ID } from '../../../dev/inMemoryApi/fixtures';
import { renderApp } from '../../../dev/testing/renderApp';
import { advanceTime } from '../../../dev/testing/testEnvironment';

test('acceptance 12: an unacknowledged setpoint reverts after 15 s with a failure toast', async () => {
  const api = await renderApp(`/thermostats/${THERMOSTAT_ID}`);
  const getStepper = () => screen.getByRole('adjustable', { name: 'Target' });
  api.dropAcks = true;

  fireEvent.press(screen.getByRole('button', { name: 'Increase Target' }));
  await advanceTime(600 + 14_999);
  expect(getStepper()).toHaveAccessibilityValue({ text: /18\.5/ });

  await advanceTime(1);
  expect(getStepper()).toHaveAccessibilityValue({ text: /18\.0/ });
  expect(screen.getByText('Change failed. Living did not respond.')).toBeOnTheScreen();
});
