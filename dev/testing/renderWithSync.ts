import { renderHook } from '@testing-library/react-native';
import { useEffect } from 'react';

import { restoreSession } from '@/session/restoreSession';
import { startSync } from '@/sync/startSync';

import { advanceTime, setUpTestEnvironment, type TestEnvironmentOptions } from './testEnvironment';

/** Renders a hook over the running data layer, without screens. */
export async function renderWithSync<Result>(
  useResult: () => Result,
  options: TestEnvironmentOptions = {},
) {
  const api = await setUpTestEnvironment(options);
  await restoreSession();
  const { result } = renderHook(() => {
    useEffect(() => startSync(), []);
    return useResult();
  });
  await advanceTime(0);
  return { api, result };
}
