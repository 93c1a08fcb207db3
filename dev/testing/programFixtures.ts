import fc from 'fast-check';

import type { Band } from '@/api/generated';
import type { Program, ScenarioCount } from '@/api/programSchema';
import { LIMITS } from '@/api/limits';
import { MINUTES_PER_DAY, serializeTimeOfDay } from '@/utils/bandTimes';

type SetpointsByStart = Record<string, number>;

export const PROPERTY_OPTIONS = { seed: 1, numRuns: 100 };

export function buildBands(setpointsByStart: SetpointsByStart): Band[] {
  return Object.entries(setpointsByStart).map(([start, setpointC]) => ({ start, setpointC }));
}

/** Builds a program with the same bands on each day. It is not validated. */
export function buildProgram(setpointsByStart: SetpointsByStart) {
  const bands = buildBands(setpointsByStart);
  const days = Array.from({ length: 7 }, (_, weekday) => ({ weekday, bands }));
  return { scenarioCount: bands.length, days };
}

function createBandsArbitrary(bandCount: number): fc.Arbitrary<Band[]> {
  const setpointC = fc.integer({ min: 10, max: 70 }).map((halfDegrees) => halfDegrees / 2);
  const start = fc
    .integer({ min: 1, max: MINUTES_PER_DAY / LIMITS.bandStepMinutes - 1 })
    .map((stepCount) => serializeTimeOfDay(stepCount * LIMITS.bandStepMinutes));
  const laterBands = fc.uniqueArray(fc.record({ start, setpointC }), {
    minLength: bandCount - 1,
    maxLength: bandCount - 1,
    selector: (band) => band.start,
  });
  return fc
    .tuple(fc.record({ start: fc.constant('00:00'), setpointC }), laterBands)
    .map((bands) => bands.flat().sort((left, right) => left.start.localeCompare(right.start)));
}

export function createProgramArbitrary(scenarioCount: ScenarioCount): fc.Arbitrary<Program> {
  return fc
    .array(createBandsArbitrary(scenarioCount), { minLength: 7, maxLength: 7 })
    .map((week) => ({
      scenarioCount,
      days: week.map((bands, weekday) => ({ weekday, bands })),
    }));
}

export const programArbitrary = fc.oneof(createProgramArbitrary(4), createProgramArbitrary(6));
