import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getHistory, listActivity, type History } from '@/api/generated';
import { zActivityEntry } from '@/api/generated/zod.gen';
import { subscribeToLiveEvent } from '@/api/liveSocket';
import { queryClient } from '@/api/queryClient';

import type { HistoryPeriod } from './historyPeriod';

const REPORT_INTERVAL_MS = 60_000;
/** Naming them keeps a newer server from sending a kind that this app cannot describe. */
const ACTIVITY_KINDS = zActivityEntry.shape.kind.options;

/** The period is kept with its history, which stays on screen while the next one loads. */
export interface PeriodHistory {
  period: HistoryPeriod;
  history: History;
}

function getQueryKey(thermostatId: string) {
  return ['thermostats', thermostatId];
}

export function useHistoryQuery(thermostatId: string, period: HistoryPeriod) {
  const { unit, startDate, endDate } = period;
  const resolutions = { day: 'fiveMinutes', week: 'day', month: 'day', year: 'month' } as const;
  return useQuery({
    queryKey: [...getQueryKey(thermostatId), 'history', period],
    queryFn: async (): Promise<PeriodHistory> => {
      const query = { startDate, endDate, resolution: resolutions[unit] };
      const { data } = await getHistory({ path: { thermostatId }, query });
      return { period, history: data };
    },
    placeholderData: keepPreviousData,
  });
}

export function useActivityQuery(thermostatId: string, { startDate, endDate }: HistoryPeriod) {
  return useInfiniteQuery({
    queryKey: [...getQueryKey(thermostatId), 'activity', startDate, endDate],
    queryFn: async ({ pageParam }: { pageParam: string | undefined }) => {
      const query = { startDate, endDate, kinds: ACTIVITY_KINDS, cursor: pageParam };
      const { data } = await listActivity({ path: { thermostatId }, query });
      return data;
    },
    initialPageParam: undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
  });
}

async function refetchQueries(thermostatId: string): Promise<void> {
  const queryKey = getQueryKey(thermostatId);
  // Cancelling would drop an activity page that the user has just asked for.
  const options = { cancelRefetch: false };
  // A request in flight may predate the change, so the new one is sent after it.
  await queryClient.refetchQueries({ queryKey, fetchStatus: 'fetching' }, options);
  await queryClient.invalidateQueries({ queryKey }, options);
}

/** Refetches both queries on each report or settled command, and each minute without any. */
export function useLiveRefetch(thermostatId: string, enabled: boolean): void {
  useEffect(() => {
    if (!enabled) return undefined;
    let timer = setTimeout(refetchAndResetTimer, REPORT_INTERVAL_MS);

    function refetchAndResetTimer(): void {
      clearTimeout(timer);
      timer = setTimeout(refetchAndResetTimer, REPORT_INTERVAL_MS);
      void refetchQueries(thermostatId);
    }

    const unsubscribe = subscribeToLiveEvent('thermostatChanged', ({ thermostat }) => {
      if (thermostat.id === thermostatId) refetchAndResetTimer();
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [thermostatId, enabled]);
}
