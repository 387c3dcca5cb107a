const GOLDEN_ANGLE = 2.39996;

export const polar = (angle, radius) => ({
  x: Math.cos(angle) * radius,
  y: Math.sin(angle) * radius,
});

/** Where a point given in a frame's own axes lies outside it. */
export function fromFrame({ x = 0, y = 0, angle = 0, size = 1 }, point) {
  const cosine = Math.cos(angle) * size;
  const sine = Math.sin(angle) * size;
  return { x: x + cosine * point.x - sine * point.y, y: y + sine * point.x + cosine * point.y };
}

/** The points of a path, as `pointAt` gives them for shares from 0 to 1. */
export const trace = (steps, pointAt) =>
  Array.from({ length: steps + 1 }, (_, step) => pointAt(step / steps));

/** A path along the x axis, centered on the origin, bowed sideways by `bow`. */
export const line = ({ length, bow = 0, steps = 24 }) =>
  trace(steps, (share) => ({ x: (share - 0.5) * length, y: bow * Math.sin(share * Math.PI) }));

/** A path around the origin; a whole ellipse unless `from` and `to` (radians) say otherwise. */
export const arc = ({
  radius,
  radiusX = radius,
  radiusY = radius,
  from = 0,
  to = 2 * Math.PI,
  steps = 48,
}) =>
  trace(steps, (share) => {
    const angle = from + (to - from) * share;
    return { x: Math.cos(angle) * radiusX, y: Math.sin(angle) * radiusY };
  });

/** Points that cover a disc evenly, from its rim to its center. */
export const sunflower = (count, radius = 1) =>
  Array.from({ length: count }, (_, index) =>
    polar(index * GOLDEN_ANGLE, Math.sqrt(1 - (index + 0.7) / count) * radius),
  );
