import { renderRouter } from 'expo-router/testing-library';

import type { InMemoryApi } from '../inMemoryApi/InMemoryApi';
import { advanceTime, setUpTestEnvironment, type TestEnvironmentOptions } from './testEnvironment';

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
