// Four beats that are this far apart do not fit in one second.
const MIN_FLASH_INTERVAL_MS = 350;
// The ramp up to this interval keeps frame jitter from showing as flicker.
const FULL_BRIGHTNESS_INTERVAL_MS = 430;

// At this brightness no large area changes by the 10% of relative luminance
// that WCAG 2.3.1 counts as a flash.
export const SAFE_BRIGHTNESS = 0.35;

/**
 * Returns the highest brightness (0–1) allowed for a beat that is drawn
 * `intervalMs` after the previous one. At most three beats in any second
 * exceed SAFE_BRIGHTNESS.
 */
export function getBrightnessLimit(intervalMs) {
  'worklet';
  const ramp =
    (intervalMs - MIN_FLASH_INTERVAL_MS) /
    (FULL_BRIGHTNESS_INTERVAL_MS - MIN_FLASH_INTERVAL_MS);
  return Math.min(
    1,
    SAFE_BRIGHTNESS + (1 - SAFE_BRIGHTNESS) * Math.max(0, ramp),
  );
}
