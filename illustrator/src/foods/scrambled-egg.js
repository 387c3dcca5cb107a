import { COOKED_EGG } from "../forms/baking.js";
import { ramp } from "../paint/color.js";
import { bevel, dome } from "../paint/curves.js";
import { clouds, noise, noiseAt } from "../paint/noise.js";

export const depicts = ["egg"];
export const defaults = { vary: 0.25 };

/** One soft fold, rippled where the spatula pushed it. */
export function draw(brush) {
  const tone = brush.random.between(0.2, 0.36);
  const outline = { radiusX: 76, radiusY: 54, wobble: 0.15, wobbleRate: 1.1, ragged: 0.02 };
  brush.blob({ ...outline, rest: 0.55, gloss: 0.7, translucency: 1 }, (pixel) => {
    const curved = pixel.y + pixel.x ** 2 / 190 + noise(pixel, 46) * 6;
    const ripple = noiseAt(pixel.x / 150 + pixel.seed, curved / 34);
    const curd = clouds(pixel, 26);
    pixel.height =
      5 + 10 * bevel(pixel.inset, 14) + 16 * dome(pixel.radial) + ripple * 4 + curd * 1.8;
    pixel.color = ramp(COOKED_EGG, tone - ripple * 0.13 - curd * 0.08);
  });
}
