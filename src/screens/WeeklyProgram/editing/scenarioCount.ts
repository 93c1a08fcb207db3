import type { Band } from '@/api/generated';
import type { Program, ScenarioCount } from '@/api/programSchema';
import {
  getBandDurationMinutes,
  getBoundaryMinute,
  MINUTES_PER_HOUR,
  parseTimeOfDay,
  serializeTimeOfDay,
} from '@/utils/bandTimes';

import { hasSameBands } from './programEditing';

const LATEST_SPLITTABLE_MINUTE = parseTimeOfDay('23:00');
const ADDED_BANDS = [
  { offsetMinutes: MINUTES_PER_HOUR, latestMinute: parseTimeOfDay('23:15') },
  { offsetMinutes: 2 * MINUTES_PER_HOUR, latestMinute: parseTimeOfDay('23:30') },
];

function splitBand(band: Band): Band[] {
  const startMinute = parseTimeOfDay(band.start);
  const addedBands = ADDED_BANDS.map(({ offsetMinutes, latestMinute }) => ({
    ...band,
    start: serializeTimeOfDay(Math.min(startMinute + offsetMinutes, latestMinute)),
  }));
  return [band, ...addedBands];
}

/** Selects the last band, or the longest one when two more starts do not fit before midnight. */
function findSplitIndex(bands: Band[]): number {
  const lastIndex = bands.length - 1;
  if (getBoundaryMinute(bands, lastIndex) <= LATEST_SPLITTABLE_MINUTE) {
    return lastIndex;
  }
  const durations = bands.map((_, index) => getBandDurationMinutes(bands, index));
  return durations.indexOf(Math.max(...durations));
}

function resizeBands(bands: Band[], scenarioCount: ScenarioCount): Band[] {
  if (bands.length >= scenarioCount) {
    return bands.slice(0, scenarioCount);
  }
  const splitIndex = findSplitIndex(bands);
  return bands.flatMap((band, index) => (index === splitIndex ? splitBand(band) : band));
}

/** 6 to 4 keeps each day's first four bands. 4 to 6 keeps the setpoint of every minute. */
export function changeScenarioCount(program: Program, scenarioCount: ScenarioCount): Program {
  return {
    scenarioCount,
    days: program.days.map((day) => ({ ...day, bands: resizeBands(day.bands, scenarioCount) })),
  };
}

export interface ReductionChange {
  /** The days that have the bands `before`. */
  weekdays: number[];
  before: Band[];
  after: Band[];
  /** The first time of day at which the setpoint would differ. */
  start: string;
  /** The setpoint that would hold from `start` until midnight. */
  setpointC: number;
}

/** Lists the days whose heating would change from 6 to 4 bands. Equal days share an entry. */
export function listReductionChanges({ days }: Program): ReductionChange[] {
  const changes: ReductionChange[] = [];
  for (const { weekday, bands: before } of days) {
    const after = resizeBands(before, 4);
    const lastBand = after.at(-1);
    const changedBand = before
      .slice(after.length)
      .find(({ setpointC }) => setpointC !== lastBand?.setpointC);
    if (!lastBand || !changedBand) continue;
    const equalChange = changes.find((change) => hasSameBands(change.before, before));
    if (equalChange) equalChange.weekdays.push(weekday);
    else
      changes.push({
        weekdays: [weekday],
        before,
        after,
        start: changedBand.start,
        setpointC: lastBand.setpointC,
      });
  }
  return changes;
}
