import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../dev/testing/renderApp';
import { pressControl } from '../../../dev/testing/userActions';
import { useToastClearance } from './ToastClearance';

function reportHeight(element, height) {
  fireEvent(element, 'layout', { nativeEvent: { layout: { height } } });
}

test('only the bars of the focused screen count towards the clearance', async () => {
  await renderApp('/');
  reportHeight(screen.getByRole('tab', { name: 'Homes' }), 64);
  expect(useToastClearance.getState()).toBe(64);

  await pressControl('button', 'Add');
  await pressControl('button', /^Thermostat,/);
  reportHeight(screen.getByRole('button', { name: 'Pair thermostat' }), 78);

  expect(useToastClearance.getState()).toBe(78);
});
