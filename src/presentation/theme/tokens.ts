export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADII = { field: 12, card: 16, tile: 20, sheet: 28, pill: 999 } as const;

/** Heights are minimums, so that text can grow. */
export const SIZES = {
  touchTarget: 44,
  field: 48,
  button: 52,
  header: 64,
  thumbnail: 64,
  floatingButtonClearance: 88,
  maxDialogWidth: 400,
  maxContentWidth: 720,
} as const;

export const ICON_SIZES = { sm: 16, md: 20, lg: 24, xl: 28 } as const;

export const DURATIONS_MS = { short: 150, long: 250 } as const;

export const OPACITIES = { pressed: 0.65, disabled: 0.4 } as const;

export const FLOATING_SHADOW = '0 6px 18px rgba(3, 12, 11, 0.28)';
