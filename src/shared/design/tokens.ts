export const spacing = {
  tiny: 4,
  small: 8,
  medium: 12,
  large: 16,
  extraLarge: 20,
  section: 24,
  page: 32,
} as const;

export const radii = { small: 8, inset: 12, button: 14, card: 16, sheet: 24, round: 999 } as const;

export const dimensions = { touchTarget: 44, buttonHeight: 52, avatar: 40, barHeight: 8 } as const;

export const iconSizes = { small: 16, medium: 20, large: 24, feature: 32 } as const;

export const boxShadows = {
  card: '0 1px 3px rgba(23, 33, 27, 0.1)',
  floating: '0 2px 10px rgba(23, 33, 27, 0.22)',
} as const;

export const PRESSED_OPACITY = 0.7;
