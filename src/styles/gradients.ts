import { colors } from './colors';

/** Top and bottom colour of each gradient. */
export const gradients = {
  idle: ['#6552F5', '#3522CF'],
  heating: ['#CF431A', '#A3195B'],
  holiday: ['#1673C4', '#233EA8'],
  flat: [colors.surface, colors.surface],
} as const;

export type GradientName = keyof typeof gradients;

/** The `boxShadow` under a panel with each gradient. */
export const gradientGlows: Record<GradientName, string | undefined> = {
  idle: '0 6px 20px rgba(101, 82, 245, 0.28)',
  heating: '0 6px 20px rgba(207, 67, 26, 0.22)',
  holiday: '0 6px 20px rgba(22, 115, 196, 0.2)',
  flat: undefined,
};
