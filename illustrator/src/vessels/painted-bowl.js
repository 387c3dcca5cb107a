import { CREAM_GLAZE } from "../forms/pottery.js";
import { distance, ease, fraction, TURN } from "../paint/curves.js";
import { draw as drawBowl } from "./bowl.js";

export const defaults = CREAM_GLAZE;

const REPEATS = 36;
const BAND = { middle: 0.915, reach: 0.05 };

// Each gives how far a point lies inside the paint, on a tile that runs from -1 to 1 both ways.
const MOTIFS = {
  diamonds: (around, outward) => 0.32 - Math.abs(Math.abs(around) + Math.abs(outward) - 0.62),
  teeth: (around, outward) => outward * 0.5 + 0.45 - Math.abs(around),
  waves: (around, outward) => Math.sin(distance(around, outward - 1) * 9) * 0.2,
};

/** A bowl with a `motif` painted in `accent` inside its rim, filled to just below the paint. */
export function draw(brush, options) {
  const { area, accent, motif } = options;
  const inside = drawBowl(brush, options);
  brush.blob({ ...area.outline, coat: true, gloss: 0.6 }, (pixel) => {
    const outward = (pixel.radial - BAND.middle) / BAND.reach;
    const around = fraction((pixel.bearing / TURN) * REPEATS) * 2 - 1;
    pixel.opacity =
      ease(1, 0.92, Math.abs(outward)) * ease(-0.05, 0.05, MOTIFS[motif](around, outward));
    pixel.color = accent;
  });
  const radius = area.outline.radiusY * 0.85;
  return { ...inside, radiusX: radius, radiusY: radius, level: brush.levelAt({ x: radius }) - 4 };
}
