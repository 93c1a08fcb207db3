import { fireEvent, screen } from '@testing-library/react-native';

import type { ActivityEntry, GetHistoryData, History } from '@/api/generated';

import { buildThermostat, THERMOSTAT_ID } from '../inMemoryApi/fixtures';
import {
  buildHistory,
  createActivityRoute,
  createHistoryRoute,
} from '../inMemoryApi/historyRoutes';
import { renderApp } from './renderApp';
import { advanceTime, type TestEnvironmentOptions } from './testEnvironment';

// Longer than the delay before a failed query's one retry.
const QUERY_SETTLE_DURATION_MS = 1500;

interface HistoryOptions extends TestEnvironmentOptions {
  history?: Partial<History>;
  entries?: ActivityEntry[];
}

export function settleQueries(): Promise<void> {
  return advanceTime(QUERY_SETTLE_DURATION_MS);
}

/** Opens the History screen. `getHistory` is the mock that answers its history requests. */
export async function renderHistory({ history, entries = [], ...options }: HistoryOptions = {}) {
  const getHistory = jest.fn((_query: GetHistoryData['query']) => buildHistory(history));
  const api = await renderApp(`/thermostats/${THERMOSTAT_ID}/history`, {
    thermostats: [buildThermostat({ createdAt: '2026-12-01T09:00:00Z' })],
    routes: [createHistoryRoute(getHistory), createActivityRoute(entries)],
    ...options,
  });
  await settleQueries();
  return { api, getHistory };
}

export async function pressAndSettle(role: 'button' | 'radio', name: string): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await settleQueries();
}
