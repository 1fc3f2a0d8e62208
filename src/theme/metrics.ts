export const HEADER_HEIGHT = 56;
export const MAX_CONTENT_WIDTH = 700;
export const SCREEN_MARGIN = 16;
export const SHEET_RADIUS = 24;
export const TRANSITION_DURATION_MS = 200;

/** Upper bound of the system font scale, above which fixed-height controls would clip. */
export const MAX_FONT_SCALE = 1.6;
