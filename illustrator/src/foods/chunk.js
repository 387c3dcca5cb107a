import { brownEdges, tonesOf } from "../forms/cooking.js";
import { ramp } from "../paint/color.js";
import { bevel } from "../paint/curves.js";
import { clouds, noise } from "../paint/noise.js";

export const defaults = { vary: 0.14 };

/** A rough-cut piece of a root or, with `fiber` near 1, of meat. */
export function draw(
  brush,
  { color, length = 84, width = 68, browning = 0.3, fiber = 0.2, gloss = 0.75 },
) {
  const { random } = brush;
  const thickness = width * 0.42;
  const colors = tonesOf(color);
  const slant = random.within(0.22);
  const outline = {
    radiusX: (length / 2) * random.between(0.88, 1.12),
    radiusY: width / 2,
    squareness: 4,
    wobble: 0.08,
    ragged: fiber * 0.015,
  };
  brush.blob(
    {
      ...outline,
      taper: (along) => 1 + slant * along,
      rest: 0.5,
      lift: -4,
      gloss,
      translucency: 0.5,
    },
    (pixel) => {
      const patch = clouds(pixel, 40);
      const grain = noise(pixel, 46, 8) * fiber;
      pixel.height =
        thickness * (bevel(pixel.inset, thickness * 0.55) + pixel.along * 0.2) +
        patch * 2 * fiber +
        grain * 1.3;
      pixel.color = ramp(colors, 0.55 + patch * 0.25 + grain * 0.28);
      brownEdges(pixel, browning);
    },
  );
}
