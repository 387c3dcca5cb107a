import { shadeGlaze } from "../forms/materials.js";
import { CREAM_GLAZE, paintDish } from "../forms/pottery.js";
import { shrink, standingLevel } from "../forms/table.js";
import { mix } from "../paint/color.js";
import { bell, bevel, distance, ease, fraction, TURN } from "../paint/curves.js";
import { part } from "../scene/part.js";

export const bowl = part(CREAM_GLAZE, (brush, options) => {
  const { radiusX, radiusY } = options.area.outline;
  const depth = radiusY * 0.2;
  const level = paintDish(brush, { ...options, depth, flat: 0.62 });
  return { radiusX: radiusX * 0.88, radiusY: radiusY * 0.88, level: level + depth * 0.72 + 3 };
});

const REPEATS = 36;
const BAND = { middle: 0.915, reach: 0.05 };

// Each gives how far a point lies inside the paint, on a tile that runs from -1 to 1 both ways.
const MOTIFS = {
  diamonds: (around, outward) => 0.32 - Math.abs(Math.abs(around) + Math.abs(outward) - 0.62),
  teeth: (around, outward) => outward * 0.5 + 0.45 - Math.abs(around),
  waves: (around, outward) => Math.sin(distance(around, outward - 1) * 9) * 0.2,
};

/** A bowl with a `motif` painted in `accent` inside its rim, filled to just below the paint. */
export const paintedBowl = part(CREAM_GLAZE, (brush, options) => {
  const { area, accent, motif } = options;
  const inside = bowl.draw(brush, options);
  brush.blob({ ...area.outline, coat: true, gloss: 0.6 }, (pixel) => {
    const outward = (pixel.radial - BAND.middle) / BAND.reach;
    const around = fraction((pixel.bearing / TURN) * REPEATS) * 2 - 1;
    pixel.opacity =
      ease(1, 0.92, Math.abs(outward)) * ease(-0.05, 0.05, MOTIFS[motif](around, outward));
    pixel.color = accent;
  });
  const radius = area.outline.radiusY * 0.85;
  return { ...inside, radiusX: radius, radiusY: radius, level: brush.levelAt({ x: radius }) - 4 };
});

export const pinchBowl = part({ ...CREAM_GLAZE, in: "side" }, (brush, options) => {
  const level = paintDish(brush, { ...options, depth: 28, flat: 0.62 });
  return { radius: options.area.outline.radiusY * 0.82, level: level + 19 };
});

export const plate = part(CREAM_GLAZE, (brush, options) => {
  const { outline } = options.area;
  paintDish(brush, { ...options, depth: 24, flat: 0.72 });
  return { ...shrink(outline, outline.radiusY * 0.15), level: brush.levelAt() + 4 };
});

/** An oval with a flat, lined rim. */
export const platter = part(CREAM_GLAZE, (brush, { area, color, rim }) => {
  const { radiusX, radiusY } = area.outline;
  const glaze = { color, rim, lip: 9 };
  const shape = { radiusX, radiusY, squareness: 2.25, level: standingLevel(brush), wobble: 0.003 };
  brush.blob(shape, (pixel) => {
    pixel.height =
      14 * ease(70, 36, pixel.inset) + 5 * ease(40, 0, pixel.inset) + 6 * bevel(pixel.inset, 8);
    shadeGlaze(pixel, glaze);
    pixel.color = mix(pixel.color, rim, bell(pixel.inset - 22, 1.8) * 0.8);
  });
  return { radiusX: radiusX * 0.86, radiusY: radiusY * 0.86, level: brush.levelAt() + 4 };
});
