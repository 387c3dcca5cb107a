import { mix, ramp } from "../paint/color.js";
import { bevel, distance, dome, ease } from "../paint/curves.js";
import { clouds } from "../paint/noise.js";

export const depicts = ["blueberry"];
export const defaults = { vary: 0.11, evenness: 20 };

const SKIN = [0x17122c, 0x3a4680, 0x7488bc];

/** A cooked berry, slumped in its own juice. */
export function draw(brush) {
  brush.blob(
    { x: 2, radiusX: 26, radiusY: 24, wobble: 0.09, coat: true, gloss: 1, translucency: 0.7 },
    (pixel) => {
      pixel.height = 2 * bevel(pixel.inset, 5);
      pixel.color = mix(pixel.under, 0x54204e, 0.55 + 0.4 * ease(0, 7, pixel.inset));
    },
  );
  brush.blob(
    { radiusX: 23, radiusY: 22, wobble: 0.03, rest: 0.6, gloss: 0.55, translucency: 0.2 },
    (pixel) => {
      const split = ease(0.06, -0.06, Math.abs(pixel.across) - (pixel.along - 0.55) * 0.8);
      const crown = ease(0.26, 0.16, distance(pixel.along + 0.15, pixel.across));
      pixel.height = 4 + 12 * dome(pixel.radial) - 2 * (split + crown);
      pixel.color = mix(ramp(SKIN, 0.55 + clouds(pixel, 18) * 0.25 - crown), 0x5c2860, split);
    },
  );
}
