const DOUBLE_TAP_INTERVAL_MS = 500;

/**
 * For controls that replace each other, such as Start and Stop. Returns a function that accepts
 * a press, or returns `false` for the second press of a double tap.
 */
export function createDoubleTapFilter(): () => boolean {
  let lastPressAt = -Infinity;
  return function acceptPress() {
    // The absolute value accepts a press after the clock was set back.
    if (Math.abs(Date.now() - lastPressAt) < DOUBLE_TAP_INTERVAL_MS) return false;
    lastPressAt = Date.now();
    return true;
  };
}
