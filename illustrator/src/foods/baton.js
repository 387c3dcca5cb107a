import { brown, tonesOf } from "../forms/cooking.js";
import { lighten, ramp } from "../paint/color.js";
import { bevel, ease } from "../paint/curves.js";
import { clouds, noise } from "../paint/noise.js";

export const defaults = { vary: 0.12 };

/** A square-cut stick: a matchstick, a sliver, a strip. */
export function draw(brush, { color, length = 190, width = 30, browning = 0 }) {
  const own = ramp(tonesOf(color), brush.random.between(0.35, 0.75));
  const outline = {
    radiusX: (length / 2) * brush.random.between(0.8, 1.1),
    radiusY: width / 2,
    corner: width * 0.2,
    rough: width * 0.06,
  };
  brush.blob(
    { ...outline, rest: 0.85, lift: -width * 0.15, gloss: 0.55, translucency: 0.6 },
    (pixel) => {
      pixel.height = width * (0.3 + 0.25 * bevel(pixel.inset, width * 0.22) + pixel.across * 0.08);
      pixel.color = lighten(own, noise(pixel, 40, 6) * 0.05);
      brown(
        pixel,
        browning *
          ease(0.1, 1.3, pixel.along ** 4 + pixel.radial * 0.35 + clouds(pixel, 50, 22) * 0.5),
      );
    },
  );
}
