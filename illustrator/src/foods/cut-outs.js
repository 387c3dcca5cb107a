import { BAKED_GOLD } from "../forms/baking.js";
import { mix, ramp } from "../paint/color.js";
import { bevel, distance, ease, fraction, TURN } from "../paint/curves.js";
import { clouds, noise } from "../paint/noise.js";
import { part } from "../scene/part.js";

const POINTS = 5;
const RADIUS = 78;
const FLANK = 0.54;

function starInset(pixel) {
  const angle = (fraction((pixel.bearing / TURN) * POINTS) - 0.5) * (TURN / POINTS);
  const reach = distance(pixel.x, pixel.y);
  // Blending the two nearest arms rounds the notch between them, and the 9 rounds their tips.
  const [near, far] = [angle, TURN / POINTS - Math.abs(angle)].map(
    (offArm) =>
      (RADIUS + 12 - reach * Math.cos(offArm)) * Math.sin(FLANK) -
      distance(reach * Math.sin(offArm), 9) * Math.cos(FLANK),
  );
  return (near + far + distance(near - far, 5)) / 2;
}

export const gummyStar = part({}, (brush, { colors }) => {
  const level = brush.levelUnder({ radius: RADIUS * 0.7, rest: 0.9 });
  brush.blob({ radius: RADIUS + 4, level, gloss: 1, translucency: 1 }, (pixel) => {
    const inset = starInset(pixel);
    pixel.opacity = inset * 1.5;
    pixel.height = 6 + 12 * bevel(inset, 15) + 4 * ease(1, 0, pixel.radial);
    const tone = 0.95 - 0.55 * ease(0, 16, inset) - 0.25 * ease(0.7, 0, pixel.radial);
    pixel.color = ramp(colors, tone);
  });
});

/** Two round lobes on a square that stands on its corner, pointing down. */
function heartInset({ x, y }) {
  const outward = (Math.abs(x) - y + 8) * Math.SQRT1_2;
  const downward = (Math.abs(x) + y - 8) * Math.SQRT1_2;
  return 35 - (outward > 35 ? distance(outward - 35, downward) : Math.max(0, downward));
}

/** A pale star or `heart`, bare or `glazed`. */
export const cutOutCookie = part({}, (brush, { heart = false, glazed = false }) => {
  brush.blob({ radius: RADIUS + 8, rest: 0.9, translucency: 0.6 }, (pixel) => {
    const inset = heart ? heartInset(pixel) : starInset(pixel);
    const glaze = glazed ? inset - 6 + noise(pixel, 24) * 0.7 : 0;
    const tone = 0.17 + ease(10, 0, inset) * 0.24 + clouds(pixel, 30) * 0.06;
    pixel.opacity = inset * 2;
    pixel.height =
      5 + 6 * bevel(inset, 5) + (glaze > 0 ? 2.5 * bevel(glaze, 4) : noise(pixel, 3) * 0.15);
    pixel.color = mix(ramp(BAKED_GOLD, tone), 0xfffcf4, glaze);
    pixel.gloss = glaze > 0 ? 0.7 : 0.1;
  });
});
