import { fireEvent, screen } from '@testing-library/react-native';

import type { Home } from '@/api/generated';

import { geolocationRoutes } from '../inMemoryApi/geolocationRoutes';
import { FakeLocationService } from '../standIns/FakeLocationService';
import { buildPinnedHome } from './geolocationFixtures';
import { renderApp } from './renderApp';
import { advanceTime } from './testEnvironment';

export async function pressControl(role: 'button' | 'switch' | 'tab', name: string): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

/** Opens the Geolocation tab and dismisses its explainer. */
export async function renderGeolocation(home: Home = buildPinnedHome()) {
  const location = new FakeLocationService();
  const api = await renderApp('/geolocation', {
    homes: [home],
    routes: geolocationRoutes,
    services: { location },
  });
  await pressControl('button', 'Continue');
  return { api, location };
}
