/** Durations in milliseconds. Reanimated skips its animations when reduced motion is on. */
export const motionDurations = {
  control: 180,
  sheet: 260,
  crossFade: 450,
  pulse: 900,
} as const;
