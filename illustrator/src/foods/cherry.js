import { paintStain } from "../forms/baking.js";
import { ramp } from "../paint/color.js";
import { bell, distance, dome } from "../paint/curves.js";
import { noise } from "../paint/noise.js";
import { line } from "../paint/paths.js";

export const depicts = ["cherry"];
export const defaults = { vary: 0.1 };

const SKIN = [0xb0182e, 0x740c22, 0x3c0614];

/** A dark cherry on its stem or, when `baked`, pitted and sunk in a ring of its juice. */
export function draw(brush, { baked = false }) {
  if (baked) paintStain(brush, { radius: 54, color: 0xb03458 });
  const ripeness = brush.random.between(0.05, 0.4);
  const plumpness = baked ? 20 : 32;
  const outline = { radiusX: 34, radiusY: 36, wobble: baked ? 0.07 : 0.02 };
  brush.blob({ ...outline, gloss: 1, translucency: 0.5 }, (pixel) => {
    const hollow = baked ? 0 : bell(distance(pixel.x - 17, pixel.y), 8);
    pixel.height = 1 + plumpness * dome(pixel.radial) - hollow * 6 + noise(pixel, 30) * 0.6;
    pixel.color = ramp(SKIN, ripeness + pixel.radial ** 2 * 0.45 + hollow * 0.5);
  });
  if (baked) return;
  const stem = { x: 67, path: line({ length: 100, bow: 12 }), radius: 2.8 };
  brush.tube({ ...stem, stiffness: 30, lift: 2 }, (pixel) => {
    pixel.color = ramp([0x7c9c34, 0x6c8c2c, 0x6a4a22], pixel.along);
  });
}
