import { shallow } from 'zustand/shallow';

import type { Band, DayProgram, SetpointRange } from '@/api/generated';
import type { Program } from '@/api/programSchema';
import { fitSetpointToRange } from '@/utils/setpointRange';

/** Overwrites the bands of `weekdays`. */
export function setDayBands(program: Program, weekdays: number[], bands: Band[]): Program {
  return {
    ...program,
    days: program.days.map((day) => (weekdays.includes(day.weekday) ? { ...day, bands } : day)),
  };
}

/** Replaces each setpoint with the nearest one that a device with `range` can hold. */
export function fitProgramToRange(program: Program, range: SetpointRange): Program {
  return {
    scenarioCount: program.scenarioCount,
    days: program.days.map((day) => ({
      ...day,
      bands: day.bands.map((band) => ({
        ...band,
        setpointC: fitSetpointToRange(band.setpointC, range),
      })),
    })),
  };
}

export function hasSameBands(left: Band[], right: Band[]): boolean {
  return left.length === right.length && left.every((band, index) => shallow(band, right[index]));
}

export function isSameDay(left: DayProgram, right: DayProgram | undefined): boolean {
  return left.weekday === right?.weekday && hasSameBands(left.bands, right.bands);
}

export function isSameProgram(left: Program, right: Program): boolean {
  return left.days.every((day, index) => isSameDay(day, right.days[index]));
}

export function getDay(program: Program, weekday: number): DayProgram {
  const day = program.days.find((candidate) => candidate.weekday === weekday);
  if (!day) throw new Error(`program.days has no entry with weekday ${weekday}`);
  return day;
}
