const DOUBLE_TAP_MS = 350;
const FINGER_DRIFT = 24;

/**
 * The first tap of a double tap can put another control under the finger, such as a dialog's
 * "Erase". The function that this gives tells when a tap is such a second one.
 */
export function createDoubleTapGuard() {
  let last = null;
  return function isStraySecondTap(tap) {
    const isStray =
      last !== null &&
      tap.target !== last.target &&
      Math.abs(tap.at - last.at) < DOUBLE_TAP_MS &&
      Math.hypot(tap.x - last.x, tap.y - last.y) < FINGER_DRIFT;
    if (!isStray) last = tap;
    return isStray;
  };
}
