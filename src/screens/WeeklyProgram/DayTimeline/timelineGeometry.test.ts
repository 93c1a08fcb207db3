import fc from 'fast-check';

import { MINUTES_PER_DAY } from '@/utils/bandTimes';

import {
  buildProgram,
  createProgramArbitrary,
  PROPERTY_OPTIONS,
} from '../../../../dev/testing/programFixtures';
import { findNearestBoundary, HANDLE_SIZE, listMovableBoundaries } from './timelineGeometry';

const CHART_WIDTH = 248;

function listBoundaries(starts: string[]) {
  const program = buildProgram(Object.fromEntries(starts.map((start) => [start, 18])));
  return listMovableBoundaries(program.days[0].bands, CHART_WIDTH);
}

function getMinHandleDistance(boundaries) {
  const offsets = boundaries.map(
    ({ handleMinute }) => (handleMinute / MINUTES_PER_DAY) * CHART_WIDTH,
  );
  return Math.min(...offsets.slice(1).map((offset, index) => offset - offsets[index]));
}

test('handles never overlap', () => {
  fc.assert(
    fc.property(createProgramArbitrary(6), ({ days }) => {
      const boundaries = listMovableBoundaries(days[0].bands, CHART_WIDTH);
      expect(getMinHandleDistance(boundaries)).toBeGreaterThan(HANDLE_SIZE);
    }),
    PROPERTY_OPTIONS,
  );
});

test('handles that crowd midnight stay inside the chart', () => {
  const boundaries = listBoundaries(['00:00', '00:15', '00:30', '23:15', '23:30', '23:45']);

  expect([boundaries[0].handleMinute, boundaries[4].handleMinute]).toEqual([0, MINUTES_PER_DAY]);
});

test('a handle with no close neighbour stays on its boundary', () => {
  const boundaries = listBoundaries(['00:00', '06:30', '12:00', '17:00']);

  expect(boundaries.map(({ handleMinute }) => Math.round(handleMinute))).toEqual([390, 720, 1020]);
});

test('a touch on a displaced handle takes that handle’s boundary', () => {
  const boundaries = listBoundaries(['00:00', '06:30', '12:00', '23:15', '23:30', '23:45']);

  expect(findNearestBoundary(boundaries, boundaries[3].handleMinute, 120)).toBe(boundaries[3]);
});
