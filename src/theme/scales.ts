export const SPACING = { xs: 4, sm: 8, compact: 12, md: 16, lg: 24, xl: 32 } as const;

export const RADII = { sm: 8, md: 12, lg: 16, xl: 20, pill: 999 } as const;

export const SHADOWS = {
  card: '0 3px 8px rgba(0, 0, 0, 0.08)',
  floating: '0 4px 14px rgba(0, 0, 0, 0.18)',
} as const;

export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 48;
