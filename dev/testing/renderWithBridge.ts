import { act } from '@testing-library/react-native';

import type { Bridge } from '@/api/generated';

import { buildBridge } from '../inMemoryApi/bridgeFixtures';
import { HOME_ID } from '../inMemoryApi/fixtures';
import { InMemoryApi, type InMemoryApiOptions } from '../inMemoryApi/InMemoryApi';
import { renderApp } from './renderApp';
import { advanceTime } from './testEnvironment';

/** Starts the app at `url`, with a bridge that has `fields` in the default home. */
export async function renderWithBridge(
  url: string,
  fields: Partial<Bridge> = {},
  options: InMemoryApiOptions = {},
): Promise<InMemoryApi> {
  const api = new InMemoryApi(options);
  api.setBridge(HOME_ID, buildBridge(fields));
  await renderApp(url, { api });
  await advanceTime(100);
  return api;
}

/** Has the default home's bridge report `fields`, a second later. */
export async function reportBridge(api: InMemoryApi, fields: Partial<Bridge>): Promise<void> {
  await advanceTime(1000);
  const { bridge } = api.getHomeBridge(HOME_ID);
  act(() => void api.setBridge(HOME_ID, buildBridge({ ...bridge, ...fields })));
  await advanceTime(100);
}
