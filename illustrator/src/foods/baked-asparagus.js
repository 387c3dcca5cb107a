import { paintStain } from "../forms/baking.js";
import { mix, ramp } from "../paint/color.js";
import { bevel, dome, ease } from "../paint/curves.js";
import { noise } from "../paint/noise.js";

export const depicts = ["asparagus"];
export const defaults = { vary: 0.12 };

const SKIN = [0x86b838, 0x549426, 0x36701c];

/** A short length, cut on the slant and half sunk in what it was baked in. */
export function draw(brush) {
  paintStain(brush, { radius: 44, color: 0xf4cc58 });
  const bounds = { radiusX: 52, radiusY: 15, corner: 1 };
  brush.blob({ ...bounds, rest: 0.5, gloss: 0.75, translucency: 0.4 }, (pixel) => {
    const fromCut = 42 - Math.abs(pixel.x + pixel.y * 0.6);
    pixel.opacity = fromCut;
    pixel.height = 13 * dome(pixel.across) * bevel(fromCut, 9);
    pixel.color = mix(
      ramp(SKIN, 0.3 + pixel.across ** 2 * 0.5 + noise(pixel, 60, 5) * 0.2),
      0xd4e494,
      ease(9, 6, fromCut),
    );
  });
}
