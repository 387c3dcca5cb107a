import { tonesOf } from "../forms/cooking.js";
import { mix, ramp } from "../paint/color.js";
import { bevel, distance, ease } from "../paint/curves.js";
import { noise } from "../paint/noise.js";

export const depicts = ["apple"];
export const defaults = { vary: 0.04 };

const HOLE = 23;
const SEED_BUTTER = tonesOf(0xc88c48);

/** A cored round of apple, spread thinly with seed butter. */
export function draw(brush, { skin = 0xcc2028 }) {
  const level = brush.blob(
    { radius: 130, wobble: 0.03, wobbleRate: 1.3, rest: 1, gloss: 0.5, translucency: 0.8 },
    (pixel) => {
      pixel.opacity = distance(pixel.x, pixel.y) - HOLE;
      pixel.height = 5 + 8 * bevel(pixel.inset, 8);
      pixel.color = mix(
        mix(0xfff8dc, 0xf2ecb0, ease(26, 8, pixel.inset)),
        skin,
        ease(10, 8, pixel.inset),
      );
    },
  );
  brush.blob(
    { radius: 96, wobble: 0.07, wobbleRate: 1.5, level, lift: 13, gloss: 0.6, translucency: 0.7 },
    (pixel) => {
      const fromHole = distance(pixel.x, pixel.y) - HOLE - 10 + noise(pixel, 30) * 3;
      const sweep = Math.sin(pixel.radial * 20 + pixel.bearing + noise(pixel, 60) * 2.5);
      pixel.opacity = fromHole;
      pixel.height = 1 + (4 + sweep * 1.1) * bevel(Math.min(pixel.inset, fromHole), 7);
      pixel.color = ramp(SEED_BUTTER, 0.6 + sweep * 0.12);
    },
  );
}
