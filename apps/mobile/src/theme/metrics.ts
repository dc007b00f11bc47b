export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const RADIUS = { tile: 16, card: 22, sheet: 28, full: 999 } as const;
export const SCREEN_MARGIN = 20;
export const MIN_TOUCH_SIZE = 44;
export const BUTTON_HEIGHT = 54;
export const ICON_STROKE_WIDTH = 1.8;
export const DISABLED_OPACITY = 0.4;
export const FEEDBACK_SPRING = { damping: 22, stiffness: 380, mass: 0.7 } as const;
