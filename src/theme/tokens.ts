export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  screen: 20,
  block: 14,
} as const;

export const radii = { sheet: 28, card: 20, button: 18, field: 14, full: 999 } as const;

export const sizes = {
  touchTarget: 44,
  button: 54,
  secondaryButton: 48,
  field: 54,
  iconTile: 48,
  ring: 140,
  ringStroke: 11,
  macroBar: 6,
  centerTab: 58,
} as const;

export const durationsMs = { short: 150, medium: 250, long: 400 } as const;
