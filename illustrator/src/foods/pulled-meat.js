import { tonesOf } from "../forms/cooking.js";
import { ramp } from "../paint/color.js";
import { bevel, dome } from "../paint/curves.js";
import { noise } from "../paint/noise.js";

export const defaults = { vary: 0.2 };

/** A piece of poached meat, torn along its grain and frayed at the ends. */
export function draw(brush, { color }) {
  const colors = tonesOf(color);
  const outline = { radiusX: 84, radiusY: 28, wobble: 0.24, wobbleRate: 1.3 };
  brush.blob({ ...outline, gloss: 0.45, translucency: 0.6 }, (pixel) => {
    const fiber = noise(pixel, 70, 11);
    pixel.opacity = 64 + fiber * 22 - Math.abs(pixel.x);
    pixel.height =
      4 + 13 * bevel(pixel.inset, 12) * dome(pixel.along) + fiber * 1.4 + noise(pixel, 34) * 2.5;
    pixel.color = ramp(colors, 0.55 + fiber * 0.35);
  });
}
