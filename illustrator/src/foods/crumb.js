import { tonesOf } from "../forms/cooking.js";
import { ramp } from "../paint/color.js";
import { dome } from "../paint/curves.js";
import { noise } from "../paint/noise.js";

/** A crumb, or a fine bit of something chopped. */
export function draw(
  brush,
  { color = 0xdcac64, radius = 2 + brush.random.between(0, 1) ** 3 * 7 },
) {
  const own = ramp(tonesOf(color), brush.random.between(0.3, 0.8));
  brush.blob(
    { radiusX: radius * 1.2, radiusY: radius, wobble: 0.3, rest: 0.5, translucency: 0.7 },
    (pixel) => {
      pixel.height = 1 + radius * 0.8 * dome(pixel.radial) + noise(pixel, 4) * 0.6;
      pixel.color = own;
    },
  );
}
