const PATTERN_MS = [600, 300, 600];
const REPEAT_MS = 2700;

// A browser allows it only once the page has been touched, and many have no motor.
const vibrate = (pattern) =>
  navigator.userActivation?.hasBeenActive && navigator.vibrate?.(pattern);

/** Vibrates until the result is called. */
export function keepVibrating() {
  vibrate(PATTERN_MS);
  const repeating = setInterval(() => vibrate(PATTERN_MS), REPEAT_MS);
  return () => {
    clearInterval(repeating);
    vibrate(0);
  };
}
