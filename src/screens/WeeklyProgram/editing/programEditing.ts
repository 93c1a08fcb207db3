import type { Band, SetpointRange } from '@/api/generated';
import type { Program } from '@/api/programSchema';
import { fitSetpointToRange } from '@/utils/setpointRange';

/** Overwrites the bands of `weekdays`. Other days keep their identity, so they do not re-render. */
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
