import { ramp } from "../paint/color.js";
import { bevel, dome, ease } from "../paint/curves.js";
import { clouds } from "../paint/noise.js";
import { line } from "../paint/paths.js";

export const depicts = ["apple"];
export const defaults = { vary: 0.12 };

const STAINED = [0xfbe2a0, 0xf0b48c, 0xcc5470, 0x8c1c48];

/** A soft, peeled slice that berry juice has dyed from its edges inward. */
export function draw(brush) {
  const path = line({ length: 130, bow: 26 });
  const radius = (along) => 4 + 22 * dome(along * 2 - 1) ** 1.6;
  brush.tube({ path, radius, lift: -2, gloss: 0.95, translucency: 0.9 }, (pixel) => {
    pixel.height = 3 + 9 * bevel(pixel.inset, 9) + pixel.across * 2;
    pixel.color = ramp(STAINED, 0.12 + ease(15, 0, pixel.inset) * 0.7 + clouds(pixel, 60) * 0.25);
  });
}
