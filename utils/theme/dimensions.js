export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADIUS = { small: 16, medium: 24, large: 32, pill: 999 };
export const OUTLINE_WIDTH = 1.5;
export const MIN_TOUCH_SIZE = 44;
export const FLOATING_SHADOW = '0px 6px 18px rgba(8, 20, 36, 0.22)';
