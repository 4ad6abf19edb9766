export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const radius = { tile: 12, row: 18, card: 24, sheet: 28, pill: 999 } as const;
export const durationMs = { fast: 150, normal: 250, slow: 400, fill: 700 } as const;

export const SCREEN_GUTTER = spacing.xl;
export const MIN_TOUCH_SIZE = 44;

/** Fills a phone, and centers a column on a tablet. */
export const contentColumn = {
  width: '100%',
  maxWidth: 640,
  alignSelf: 'center',
  paddingHorizontal: SCREEN_GUTTER,
} as const;
