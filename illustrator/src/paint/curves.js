export const TURN = 2 * Math.PI;

export const radians = (degrees) => (degrees * Math.PI) / 180;

export const clamp = (value) => (value < 0 ? 0 : value > 1 ? 1 : value);

/** Eases from 0 at `from` to 1 at `to`; `from` may be the larger. */
export function ease(from, to, value) {
  const share = clamp((value - from) / (to - from));
  return share * share * (3 - 2 * share);
}

/** A half circle: 1 at 0, falling to 0 at ±1. */
export const dome = (value) => (value * value < 1 ? Math.sqrt(1 - value * value) : 0);

/** A rounded edge: 0 on the outline, 1 from `width` inward. */
export const bevel = (inset, width) => (inset < width ? dome(1 - inset / width) : 1);

/** A soft peak: 1 at 0, a third at ±width. */
export function bell(value, width) {
  const squared = (value * value) / (width * width);
  return squared > 9 ? 0 : Math.exp(-squared);
}

export const fraction = (value) => value - Math.floor(value);

// Math.hypot is several times slower, and this runs for each pixel.
export const distance = (x, y) => Math.sqrt(x * x + y * y);

// Math.atan2 to five decimals, at a third of the cost.
export function bearingOf(x, y) {
  const run = Math.abs(x);
  const rise = Math.abs(y);
  const ratio = rise > run ? run / rise : rise / (run + 1e-12);
  const square = ratio * ratio;
  let angle =
    ratio *
    (0.999866 +
      square * (-0.3302995 + square * (0.180141 + square * (-0.085133 + square * 0.0208351))));
  if (rise > run) angle = Math.PI / 2 - angle;
  if (x < 0) angle = Math.PI - angle;
  return y < 0 ? -angle : angle;
}
