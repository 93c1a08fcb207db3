import fc from 'fast-check';

import { programSchema } from '@/api/programSchema';
import { parseTimeOfDay } from '@/utils/bandTimes';

import {
  buildBands,
  programArbitrary,
  PROPERTY_OPTIONS,
} from '../../../../dev/testing/programFixtures';
import { moveBoundary, setBandSetpoint } from './bandEditing';

const BANDS = buildBands({ '00:00': 17, '06:30': 20, '08:30': 18, '17:00': 20 });

describe('moveBoundary', () => {
  it.each([
    ['rounds down to a quarter of an hour', 1, '07:07', '07:00'],
    ['rounds up to a quarter of an hour', 1, '07:08', '07:15'],
    ['stops one step before the next band', 1, '12:00', '08:15'],
    ['stops one step after the previous band', 2, '01:00', '06:45'],
    ['stops one step before midnight', 3, '23:59', '23:45'],
    ['keeps the first band at midnight', 0, '03:00', '00:00'],
  ])('%s', (_behaviour, boundaryIndex, requestedStart, expectedStart) => {
    const bands = moveBoundary(BANDS, boundaryIndex, parseTimeOfDay(requestedStart));

    expect(bands[boundaryIndex]?.start).toBe(expectedStart);
  });

  it('keeps a program valid through any sequence of moves', () => {
    const movesArbitrary = fc.array(fc.tuple(fc.nat(6), fc.integer({ min: -600, max: 2000 })));

    fc.assert(
      fc.property(programArbitrary, movesArbitrary, (program, moves) => {
        const days = program.days.map((day) => ({
          ...day,
          bands: moves.reduce((bands, move) => moveBoundary(bands, ...move), day.bands),
        }));

        expect(programSchema.safeParse({ ...program, days }).error).toBeUndefined();
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('setBandSetpoint', () => {
  it('changes only the given band', () => {
    expect(setBandSetpoint(BANDS, 1, 22.5)).toEqual(
      buildBands({ '00:00': 17, '06:30': 22.5, '08:30': 18, '17:00': 20 }),
    );
  });
});
