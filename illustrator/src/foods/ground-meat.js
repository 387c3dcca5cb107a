import { brown, tonesOf } from "../forms/cooking.js";
import { ramp } from "../paint/color.js";
import { dome, ease } from "../paint/curves.js";
import { cells, noise } from "../paint/noise.js";

export const defaults = { vary: 0.3 };

/** One browned crumble; a pan takes two or three hundred. */
export function draw(brush, { color = 0x8e5028 }) {
  const colors = tonesOf(color);
  const tone = brush.random.between(0.35, 0.8);
  brush.blob(
    {
      radiusX: 23,
      radiusY: 18,
      wobble: 0.2,
      wobbleRate: 1.4,
      rest: 0.5,
      lift: -3,
      gloss: 0.6,
      translucency: 0.35,
    },
    (pixel) => {
      const { fromCenter, shade } = cells(pixel, 12);
      pixel.height = 5 + 13 * dome(pixel.radial) - fromCenter * fromCenter * 5;
      pixel.color = ramp(colors, tone + (shade - 0.5) * 0.4 - fromCenter * 0.2);
      brown(pixel, ease(0.2, 0.9, noise(pixel, 26)) * 0.6);
    },
  );
}
