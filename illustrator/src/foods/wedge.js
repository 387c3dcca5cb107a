import { brownEdges, tonesOf } from "../forms/cooking.js";
import { deepen, mix, ramp } from "../paint/color.js";
import { bevel, ease } from "../paint/curves.js";
import { noise } from "../paint/noise.js";
import { line } from "../paint/paths.js";

export const defaults = { vary: 0.08 };

/** A crescent cut from an apple, peach, avocado, potato or squash, with `skin` on its outer curve. */
export function draw(
  brush,
  { color, skin = deepen(color, 0.6), length = 150, width = 46, browning = 0 },
) {
  const colors = tonesOf(color);
  const level = brush.levelUnder({ radiusX: length / 2, radiusY: width / 2, rest: 0.8 });
  const radius = (along) => 2 + (width / 2 - 2) * Math.abs(Math.sin(along * Math.PI)) ** 0.75;
  brush.tube(
    {
      y: -width * 0.4,
      path: line({ length, bow: width * 0.6, steps: 36 }),
      radius,
      level,
      gloss: 0.65,
      translucency: 0.7,
    },
    (pixel) => {
      pixel.height = 9 + 8 * bevel(pixel.inset, 5) + pixel.y * 0.3;
      pixel.color = mix(
        ramp(colors, 0.62 - pixel.across * 0.25 + noise(pixel, 8, 30) * 0.07),
        skin,
        ease(0.6, 0.74, pixel.across),
      );
      brownEdges(pixel, browning);
    },
  );
}
