export const layoutSizes = {
  gutter: 20,
  touchTarget: 44,
  controlHeight: 54,
  gap: { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 },
  radius: { card: 26, row: 18, field: 16, sheet: 28, round: 999 },
  icon: { sm: 16, md: 20, lg: 24 },
} as const;
