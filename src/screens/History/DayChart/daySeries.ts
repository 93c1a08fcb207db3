import moment from 'moment-timezone';

import type { History } from '@/api/generated';

import { getAxisFraction, type ValueAxis } from '../valueAxis';

const SLOT_DURATION_MS = 5 * 60_000;
const STANDARD_DAY_MS = 24 * 60 * 60_000;
const LABELLED_HOURS = [0, 6, 12, 18];

export interface DaySample {
  measuredC: number | null;
  /** Null while the heating was off. */
  setpointC: number | null;
  heatingSeconds: number;
  followsGap: boolean;
}

/** One slot for every 5 minutes of the day, undefined where nothing was reported. */
export type DaySlots = (DaySample | undefined)[];

/** `x` is in slots, and the other values are axis fractions. A null interrupts that series. */
export type DayPoint = { x: number } & Record<
  'measured' | 'setpoint' | 'heating' | 'offline',
  number | null
>;

function getSlotIndex(history: History, instant: string): number {
  return (Date.parse(instant) - Date.parse(history.startsAt)) / SLOT_DURATION_MS;
}

export function getSlotStart(history: History, slotIndex: number): number {
  return Date.parse(history.startsAt) + slotIndex * SLOT_DURATION_MS;
}

/** Returns the zone's abbreviation, such as CEST, for a slot whose clock time occurs twice. */
export function findRepeatedSlotZone(
  history: History,
  slotIndex: number,
  timeZone: string,
): string | null {
  const repeatedMs = Date.parse(history.endsAt) - Date.parse(history.startsAt) - STANDARD_DAY_MS;
  if (repeatedMs <= 0) return null;
  const start = getSlotStart(history, slotIndex);
  const offsetBefore = moment.tz(start - repeatedMs, timeZone).utcOffset();
  const offsetAfter = moment.tz(start + repeatedMs, timeZone).utcOffset();
  return offsetBefore === offsetAfter ? null : moment.tz(start, timeZone).zoneAbbr();
}

export function listDaySlots(history: History): DaySlots {
  const slots: DaySlots = Array.from({ length: getSlotIndex(history, history.endsAt) });
  for (const segment of history.segments) {
    const firstIndex = getSlotIndex(history, segment.startsAt);
    segment.heatingSeconds.forEach((heatingSeconds, offset) => {
      slots[firstIndex + offset] = {
        measuredC: segment.measuredC[offset] ?? null,
        setpointC: segment.setpointC[offset] ?? null,
        heatingSeconds,
        followsGap: offset === 0,
      };
    });
  }
  return slots;
}

/** Finds the labelled hours by wall clock, since DST moves them off their usual slots. */
export function listHourMarks(history: History, timeZone: string) {
  return LABELLED_HOURS.map((hour) => {
    const time = moment.tz(history.startsAt, timeZone).hour(hour);
    return { slotIndex: getSlotIndex(history, time.toISOString()), hour: time.hour() };
  });
}

/** Gives each slot a point at both edges, so that setpoint and heating change in vertical steps. */
export function buildDayPoints(slots: DaySlots, axis: ValueAxis): DayPoint[] {
  const [firstIndex, lastIndex] = [slots.findIndex(Boolean), slots.findLastIndex(Boolean)];
  return slots.flatMap((sample, index) => {
    if (!sample) {
      const isOffline = firstIndex < index && index < lastIndex;
      return [buildGapPoint(index, isOffline), buildGapPoint(index + 1, isOffline)];
    }
    const previous = sample.followsGap ? undefined : slots[index - 1];
    const next = slots[index + 1]?.followsGap ? undefined : slots[index + 1];
    return [
      ...(sample.followsGap ? [buildGapPoint(index, false)] : []),
      buildEdgePoint(index, sample, previous, axis),
      buildEdgePoint(index + 1, sample, next, axis),
    ];
  });
}

function buildGapPoint(x: number, isOffline: boolean): DayPoint {
  return { x, measured: null, setpoint: null, heating: null, offline: isOffline ? 1 : null };
}

function buildEdgePoint(
  x: number,
  { measuredC, setpointC, heatingSeconds }: DaySample,
  neighbor: DaySample | undefined,
  axis: ValueAxis,
): DayPoint {
  const edgeC = measuredC === null ? null : (measuredC + (neighbor?.measuredC ?? measuredC)) / 2;
  return {
    x,
    measured: getAxisFraction(axis, edgeC),
    setpoint: getAxisFraction(axis, setpointC),
    heating: heatingSeconds > 0 ? 1 : null,
    offline: null,
  };
}
