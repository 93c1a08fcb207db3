import { renderRouter, screen } from 'expo-router/testing-library';

import type { InMemoryApi } from '../inMemoryApi/InMemoryApi';
import {
  advanceTime,
  setUpTestEnvironment,
  unloadStores,
  type TestEnvironmentOptions,
} from './testEnvironment';

/** Starts the whole app at `url` against an in-memory API, and waits for its first responses. */
export async function renderApp(
  url = '/',
  options: TestEnvironmentOptions = {},
): Promise<InMemoryApi> {
  const api = await setUpTestEnvironment(options);
  renderRouter('./src/app', { initialUrl: url });
  await advanceTime(0);
  return api;
}

/** Closes the rendered app, and starts it again on what it has persisted. */
export async function restartApp(): Promise<void> {
  screen.unmount();
  await unloadStores();
  renderRouter('./src/app', { initialUrl: '/' });
  await advanceTime(0);
}
