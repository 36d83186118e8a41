export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  /** The margin at the sides of a page. */
  page: 20,
  xl: 24,
  xxl: 32,
} as const;

export const MIN_TARGET_SIZE = 44;

/** The minimum height of buttons and fields. */
export const CONTROL_HEIGHT = 54;

/** The room kept between the caret and the keyboard, for the field's error and its button. */
export const KEYBOARD_CLEARANCE = 132;
