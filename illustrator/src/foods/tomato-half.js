import { shadeCutTomato } from "../forms/tomato.js";
import { bevel, ease } from "../paint/curves.js";

export const depicts = ["tomato"];
export const defaults = { vary: 0.1 };

/** A cherry tomato, cut side up. */
export function draw(brush, { color = 0xe02c14 }) {
  brush.blob(
    { radiusX: 36, radiusY: 32, wobble: 0.02, rest: 0.85, gloss: 0.9, translucency: 0.8 },
    (pixel) => {
      const jelly = ease(0.74, 0.66, pixel.radial) * ease(0.08, 0.2, Math.abs(pixel.across));
      pixel.height = 10 + 7 * bevel(pixel.inset, 5) + pixel.along * 3;
      shadeCutTomato(pixel, { color, jelly });
    },
  );
}
