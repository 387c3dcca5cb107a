import { createSharedState } from "../sharedState";

/** How far a second tap may stray. The middle of the next 44-point control is well beyond it. */
export const TAP_SLOP = 28;

/**
 * @typedef {object} Tap
 * @property {{x: number, y: number}} point Where on the page the finger lifted.
 * @property {string} [controlId]
 * @property {boolean} isShielded Whether another tap there is kept from what lies under it.
 */

/** The last Tap while it could still become a double tap, and otherwise null. */
export const recentTap = createSharedState(null);

// A key or a screen reader presses at no point.
function pointOf(event) {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  return x || y ? { x, y } : null;
}

export function recordTap(event, controlId) {
  const point = pointOf(event);
  recentTap.set(point && { point, controlId, isShielded: false });
}

export function shieldRecentTap() {
  const tap = recentTap.get();
  if (tap && !tap.isShielded) recentTap.set({ ...tap, isShielded: true });
}

export function isUnderShield(event) {
  const point = pointOf(event);
  const tap = recentTap.get();
  if (!point || !tap?.isShielded) return false;
  return Math.abs(point.x - tap.point.x) < TAP_SLOP && Math.abs(point.y - tap.point.y) < TAP_SLOP;
}
