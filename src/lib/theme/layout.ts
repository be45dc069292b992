export const GUTTER = 16;
export const MIN_TOUCH_TARGET = 44;
export const TAB_BAR_HEIGHT = 62;
export const TRANSITION_MS = 220;

/** Text in a control of fixed width grows by at most this factor; all other text doubles. */
export const COMPACT_MAX_FONT_SCALE = 1.3;
export const MAX_FONT_SCALE = 2;
