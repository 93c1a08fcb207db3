import { buildProgram } from '../../dev/testing/programFixtures';
import { programSchema } from './programSchema';

const FIRST_BANDS = { '00:00': 17, '06:30': 20, '08:30': 18 };
const PROGRAM = buildProgram({ ...FIRST_BANDS, '17:00': 20 });

it('accepts the limits of time and setpoint', () => {
  const program = buildProgram({ '00:00': 5, '00:15': 35, '23:30': 20.5, '23:45': 20 });

  expect(programSchema.parse(program)).toEqual(program);
});

it.each([
  ['a band count other than scenarioCount', { ...PROGRAM, scenarioCount: 6 }],
  ['a scenarioCount of 3', buildProgram(FIRST_BANDS)],
  ['a missing day', { ...PROGRAM, days: PROGRAM.days.slice(1) }],
  ['a repeated day', { ...PROGRAM, days: [...PROGRAM.days.slice(1), PROGRAM.days[1]] }],
  ['a late first band', buildProgram({ '00:15': 17, '06:30': 20, '08:30': 18, '17:00': 20 })],
  ['starts out of order', buildProgram({ ...FIRST_BANDS, '08:15': 20 })],
  ['a start between steps', buildProgram({ ...FIRST_BANDS, '17:10': 20 })],
  ['a start at 24:00', buildProgram({ ...FIRST_BANDS, '24:00': 20 })],
])('rejects %s', (_description, program) => {
  expect(programSchema.safeParse(program).success).toBe(false);
});

it.each([4.5, 35.5, 20.3, NaN])('rejects a setpoint of %d', (setpointC) => {
  const program = buildProgram({ ...FIRST_BANDS, '17:00': setpointC });

  expect(programSchema.safeParse(program).success).toBe(false);
});
