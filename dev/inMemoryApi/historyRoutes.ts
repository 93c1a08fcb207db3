import type {
  ActivityEntry,
  ActivityPage,
  GetHistoryData,
  History,
  ListActivityData,
} from '@/api/generated';

import { buildAccount, buildId, NOW } from './fixtures';
import { defineRoute, type Route } from './route';

const ACTIVITY_PAGE_SIZE = 20;

/** The day of `NOW` in Rome, with readings from 11:45 to 12:00. */
export function buildHistory(fields: Partial<History> = {}): History {
  const totals = { heatingSeconds: 420, averageC: 19.3, minC: 19, maxC: 19.6 };
  return {
    asOf: NOW,
    startsAt: '2027-01-10T23:00:00Z',
    endsAt: '2027-01-11T23:00:00Z',
    firstDate: '2026-12-01',
    totals,
    heatingChangeSeconds: null,
    summaries: [{ startDate: '2027-01-11', totals }],
    segments: [
      {
        startsAt: '2027-01-11T10:45:00Z',
        measuredC: [19, 19.3, 19.6],
        setpointC: [null, 21, 21],
        heatingSeconds: [0, 300, 120],
      },
    ],
    ...fields,
  };
}

export function buildActivityEntry(fields: Partial<ActivityEntry> = {}): ActivityEntry {
  return {
    id: buildId(100),
    kind: 'program',
    occurredAt: NOW,
    outcome: 'applied',
    author: buildAccount(),
    details: {},
    ...fields,
  };
}

export function createHistoryRoute(getHistory: (query: GetHistoryData['query']) => History): Route {
  return defineRoute<GetHistoryData, History>(
    'get',
    '/thermostats/{thermostatId}/history',
    ({ query }) => getHistory(query),
  );
}

/** Serves `entries` in pages, whatever the range. The cursor is an index. */
export function createActivityRoute(entries: ActivityEntry[]): Route {
  return defineRoute<ListActivityData, ActivityPage>(
    'get',
    '/thermostats/{thermostatId}/activity',
    ({ query }) => {
      const startIndex = Number(query.cursor ?? 0);
      const endIndex = startIndex + ACTIVITY_PAGE_SIZE;
      const nextCursor = endIndex < entries.length ? String(endIndex) : null;
      return { entries: entries.slice(startIndex, endIndex), nextCursor };
    },
  );
}
