export const SPACING = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
};
export type SpacingName = keyof typeof SPACING;

export const SCREEN_MARGIN = SPACING.xl;
export const CARD_PADDING = SPACING.lg;
export const CARD_GAP = SPACING.md;

export const RADII = {
  header: 30,
  pill: 22,
  card: 16,
  control: 12,
  artwork: 8,
};

export const CONTROL_HEIGHT = 52;
export const MIN_TOUCH_SIZE = 44;
export const TAB_BAR_HEIGHT = 56;
export const ADD_BUTTON_SIZE = 56;

/** For the bar of a day that was fetched before it ended, such as today. */
export const PARTIAL_DAY_OPACITY = 0.45;

/** Reanimated skips every animation while the system's reduce-motion setting is on. */
export const TRANSITION_MS = 200;
export const CHART_ENTRY_MS = 400;
