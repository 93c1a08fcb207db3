import * as z from 'zod';

import { getBandDurationMinutes } from '@/utils/bandTimes';

import { setpointSchema } from './inputSchemas';

const DAYS_PER_WEEK = 7;
const QUARTER_HOUR_PATTERN = /^([01]\d|2[0-3]):(00|15|30|45)$/;

const bandsSchema = z
  .array(z.object({ start: z.string().regex(QUARTER_HOUR_PATTERN), setpointC: setpointSchema }))
  .refine((bands) => bands[0]?.start === '00:00', 'The first band must start at 00:00')
  .refine(
    (bands) => bands.every((_, index) => getBandDurationMinutes(bands, index) > 0),
    'Band starts must be strictly increasing',
  );

const daysSchema = z
  .array(z.object({ weekday: z.int().min(0).lt(DAYS_PER_WEEK), bands: bandsSchema }))
  .length(DAYS_PER_WEEK)
  .refine(
    (days) => new Set(days.map((day) => day.weekday)).size === days.length,
    'Each weekday must occur once',
  );

export const programSchema = z
  .object({ scenarioCount: z.literal([4, 6]), days: daysSchema })
  .refine(
    ({ scenarioCount, days }) => days.every((day) => day.bands.length === scenarioCount),
    'Each day must have scenarioCount bands',
  );

export type Program = z.infer<typeof programSchema>;
export type ScenarioCount = Program['scenarioCount'];
