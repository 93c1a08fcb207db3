import { buildBands, buildProgram } from '../../../../dev/testing/programFixtures';
import { fitProgramToRange, setDayBands } from './programEditing';

const PROGRAM = buildProgram({ '00:00': 5, '06:30': 20.5, '08:30': 18, '17:00': 35 });
const COPIED_BANDS = buildBands({ '00:00': 16, '07:00': 21, '09:00': 17, '18:00': 21 });

describe('setDayBands', () => {
  it('overwrites the selected days', () => {
    const { days } = setDayBands(PROGRAM, [1, 4], COPIED_BANDS);

    expect(days.filter((day) => day.bands === COPIED_BANDS).map((day) => day.weekday)).toEqual([
      1, 4,
    ]);
  });

  it('leaves the other days unchanged', () => {
    expect(setDayBands(PROGRAM, [1, 4], COPIED_BANDS).days[5]).toBe(PROGRAM.days[5]);
  });
});

describe('fitProgramToRange', () => {
  it('rounds and clamps each setpoint to what the device can hold', () => {
    expect(fitProgramToRange(PROGRAM, { minC: 7, maxC: 30, stepC: 1 })).toEqual(
      buildProgram({ '00:00': 7, '06:30': 21, '08:30': 18, '17:00': 30 }),
    );
  });
});
