const REFERENCE_RADIUS = 160;

/** Returns the largest font scale at which small text fits a circle of `radius`. */
export const getMaxFontScale = radius =>
  Math.max(1, Math.min(2, (1.25 * radius) / REFERENCE_RADIUS));
