export const colors = {
  background: '#191845',
  tabBar: '#131238',
  sheet: '#201F55',
  surface: '#26255E',
  border: '#3D3B85',
  divider: 'rgba(255, 255, 255, 0.09)',
  outline: 'rgba(255, 255, 255, 0.3)',
  track: '#4A4790',
  backdrop: '#0B0A22',

  text: '#FFFFFF',
  textMuted: '#B4AEE6',
  selectedFill: '#EDECF8',
  textOnSelected: '#191845',

  accent: '#6552F5',
  accentOnDark: '#A79BFF',
  success: '#5FE3A1',
  warning: '#FFD79A',
  danger: '#FF8F8F',
  successOnSelected: '#12703F',
  dangerOnSelected: '#B3261E',

  /** Translucent fills, for controls that lie on a gradient as well as on a flat surface. */
  lightOverlay: 'rgba(255, 255, 255, 0.18)',
  darkOverlay: 'rgba(0, 0, 0, 0.22)',
} as const;

export type ColorName = keyof typeof colors;

export function getBandColor(setpointC: number): string {
  if (setpointC <= 16) return '#3F4FD6';
  if (setpointC <= 17) return '#5A4BE8';
  if (setpointC <= 19) return '#9040CF';
  if (setpointC <= 20) return '#C02F7C';
  return '#CF431A';
}
