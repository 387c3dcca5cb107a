import { tint } from "../paint/color.js";
import { bevel } from "../paint/curves.js";

export const defaults = { vary: 0.45 };

export function draw(brush, { color = 0xe8a010 }) {
  brush.blob(
    { radiusX: 9, radiusY: 7.5, coat: true, wobble: 0.1, gloss: 1, translucency: 0.7 },
    (pixel) => {
      pixel.height = 1.5 * bevel(pixel.inset, 4);
      pixel.color = tint(pixel.under, color, 0.7);
    },
  );
}
