import { brownEdges, tonesOf } from "../forms/cooking.js";
import { lighten, mix, ramp } from "../paint/color.js";
import { bevel, ease } from "../paint/curves.js";
import { noise } from "../paint/noise.js";

export const defaults = { vary: 0.18 };

/** A clean-cut cube, with `skin` of another color along one side. */
export function draw(brush, { color, skin, browning = 0 }) {
  const { random } = brush;
  const own = ramp(tonesOf(color), random.between(0.3, 0.8));
  const lean = random.within(5);
  brush.blob(
    {
      radiusX: random.between(19, 24),
      radiusY: 19,
      squareness: 6,
      wobble: 0.06,
      rest: 0.6,
      lift: -3,
      gloss: 0.7,
      translucency: 0.7,
    },
    (pixel) => {
      pixel.height = 9 + 10 * bevel(pixel.inset, 6) + pixel.along * lean + pixel.across * 2;
      pixel.color = mix(
        lighten(own, noise(pixel, 12) * 0.05),
        skin ?? own,
        ease(0.55, 0.7, pixel.across),
      );
      brownEdges(pixel, browning);
    },
  );
}
