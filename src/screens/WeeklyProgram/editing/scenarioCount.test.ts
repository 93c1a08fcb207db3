import fc from 'fast-check';

import type { DayProgram } from '@/api/generated';
import { programSchema } from '@/api/programSchema';
import { getBandDurationMinutes } from '@/utils/bandTimes';

import {
  buildProgram,
  createProgramArbitrary,
  PROPERTY_OPTIONS,
} from '../../../../dev/testing/programFixtures';
import { changeScenarioCount, listReductionChanges } from './scenarioCount';

function listSetpointsByMinute({ bands }: DayProgram) {
  return bands
    .flatMap((band, index) => Array(getBandDurationMinutes(bands, index)).fill(band.setpointC))
    .join();
}

describe('from 4 to 6 scenarios', () => {
  it.each([
    ['17:00', '18:00', '19:00'],
    ['22:00', '23:00', '23:30'],
    ['23:00', '23:15', '23:30'],
  ])('follows a fourth band at %s with copies at %s and %s', (fourth, fifth, sixth) => {
    const setpoints = { '00:00': 17, '06:30': 20, '08:30': 18, [fourth]: 21 };

    expect(changeScenarioCount(buildProgram(setpoints), 6)).toEqual(
      buildProgram({ ...setpoints, [fifth]: 21, [sixth]: 21 }),
    );
  });

  it('splits the longest band when the fourth starts after 23:00', () => {
    const program = buildProgram({ '00:00': 17, '06:30': 20, '08:30': 18, '23:15': 16 });

    expect(changeScenarioCount(program, 6)).toEqual(
      buildProgram({
        '00:00': 17,
        '06:30': 20,
        '08:30': 18,
        '09:30': 18,
        '10:30': 18,
        '23:15': 16,
      }),
    );
  });

  it('keeps the setpoint of every minute', () => {
    fc.assert(
      fc.property(createProgramArbitrary(4), (program) => {
        expect(changeScenarioCount(program, 6).days.map(listSetpointsByMinute)).toEqual(
          program.days.map(listSetpointsByMinute),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('produces a valid program', () => {
    fc.assert(
      fc.property(createProgramArbitrary(4), (program) => {
        expect(programSchema.safeParse(changeScenarioCount(program, 6)).error).toBeUndefined();
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('from 6 to 4 scenarios', () => {
  it('lists exactly the days whose heating would change', () => {
    fc.assert(
      fc.property(createProgramArbitrary(6), (program) => {
        const reducedDays = changeScenarioCount(program, 4).days.map(listSetpointsByMinute);
        const changedDays = program.days.filter(
          (day, index) => listSetpointsByMinute(day) !== reducedDays[index],
        );
        const listedWeekdays = listReductionChanges(program).flatMap(({ weekdays }) => weekdays);
        expect(listedWeekdays.sort()).toEqual(changedDays.map(({ weekday }) => weekday));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('keeps the first four bands of each day', () => {
    const firstFour = { '00:00': 16, '06:30': 21, '08:30': 17, '12:00': 20 };
    const program = buildProgram({ ...firstFour, '17:00': 21, '22:30': 16 });

    expect(changeScenarioCount(program, 4)).toEqual(buildProgram(firstFour));
  });
});
