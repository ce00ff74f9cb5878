export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { input: 12, button: 16, card: 18, sheet: 24, round: 999 } as const;

export const GUTTER = SPACING.lg;
export const MIN_TOUCH_SIZE = 44;
export const MIN_ROW_HEIGHT = 64;
export const MAX_CONTENT_WIDTH = 560;
export const TAB_BAR_HEIGHT = 58;
