import { paintHandle } from "../forms/cutlery.js";
import { METALS, shadeMetal } from "../forms/materials.js";
import { mix } from "../paint/color.js";
import { bevel, ease } from "../paint/curves.js";

export const defaults = { in: "cutlery" };

export function draw(brush, { metal = "brass" }) {
  const colors = METALS[metal];
  const { head, level } = paintHandle(brush, colors);
  head.blob(
    { x: -14, radiusX: 70, radiusY: 48, taper: (along) => 1 + 0.12 * along, level },
    (pixel) => {
      pixel.height = 12 * pixel.radial ** 2 + 2 * bevel(pixel.inset, 3);
      shadeMetal(pixel, colors);
      pixel.color = mix(pixel.color, colors.at(-1), ease(4, 1, pixel.inset));
    },
  );
}
