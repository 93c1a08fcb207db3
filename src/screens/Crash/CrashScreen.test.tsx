import { screen } from '@testing-library/react-native';

import * as cardContent from '@/screens/HomeList/ThermostatCard/cardContent';

import { renderApp } from '../../../dev/testing/renderApp';
import { pressControl } from '../../../dev/testing/userActions';

let renderSpy;

beforeEach(async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  renderSpy = jest.spyOn(cardContent, 'getCardContent').mockImplementation(() => {
    throw new Error('Render failed');
  });
  await renderApp();
});

test('a render error shows the crash screen without the exception text', () => {
  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  expect(screen.queryByText(/Render failed/)).not.toBeOnTheScreen();
});

test('Try again returns to the cards, still signed in', async () => {
  renderSpy.mockRestore();
  await pressControl('button', 'Try again');
  expect(screen.getByText('Living')).toBeOnTheScreen();
});
