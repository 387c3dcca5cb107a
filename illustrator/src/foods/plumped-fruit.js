import { tonesOf } from "../forms/cooking.js";
import { ramp } from "../paint/color.js";
import { bell, bevel, dome } from "../paint/curves.js";
import { noise } from "../paint/noise.js";

export const defaults = { vary: 0.1 };

/** A dried apricot or prune, swollen in a stew. `wrinkles` is the depth of those that remain. */
export function draw(brush, { color, wrinkles = 1 }) {
  const colors = tonesOf(color);
  const outline = { radiusX: 48, radiusY: 38, wobble: 0.07 };
  brush.blob({ ...outline, rest: 0.6, gloss: 0.85, translucency: 0.8 }, (pixel) => {
    const ridge = Math.abs(noise(pixel, 46, 17));
    const dimple = bell(pixel.y + noise(pixel, 40) * 5, 6) * dome(pixel.along * 1.3);
    pixel.height =
      14 * bevel(pixel.inset, 14) + 9 * dome(pixel.radial) + ridge * 2 * wrinkles - dimple * 4;
    pixel.color = ramp(colors, 0.45 + ridge * 0.3 - dimple * 0.45);
  });
}
