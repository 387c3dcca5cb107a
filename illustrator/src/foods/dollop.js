import { deepen } from "../paint/color.js";
import { bevel, ease } from "../paint/curves.js";

/** A spoonful with a peak. */
export function draw(brush, { color = 0xfff8e8 }) {
  brush.blob({ radius: 56, wobble: 0.07, rest: 0.85, gloss: 0.55, translucency: 0.9 }, (pixel) => {
    const twist = Math.sin(pixel.radial * 11 + pixel.bearing) * ease(0, 0.25, pixel.radial);
    pixel.height = 12 * bevel(pixel.inset, 14) + 24 * (1 - pixel.radial) + twist * 2.6;
    pixel.color = deepen(color, 0.12 - twist * 0.12);
  });
}
