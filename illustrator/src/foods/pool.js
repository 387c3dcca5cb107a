import { tonesOf } from "../forms/cooking.js";
import { ramp } from "../paint/color.js";
import { bevel, ease } from "../paint/curves.js";
import { clouds, noise } from "../paint/noise.js";

/** A smooth, opaque puddle of sauce over its area. */
export function draw(brush, { area, color }) {
  const { radiusX, radiusY } = area.outline;
  const colors = tonesOf(color);
  brush.blob(
    { radiusX, radiusY, wobble: 0.08, wobbleRate: 1.1, coat: true, gloss: 0.95, translucency: 0.7 },
    (pixel) => {
      pixel.height = 5 * bevel(pixel.inset, 12) + noise(pixel, 80) * ease(0, 30, pixel.inset);
      pixel.color = ramp(colors, 0.45 + clouds(pixel, 110) * 0.2 + ease(14, 0, pixel.inset) * 0.3);
      pixel.opacity = 0.6 + 0.4 * ease(0, 12, pixel.inset);
    },
  );
}
