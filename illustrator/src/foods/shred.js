import { tonesOf } from "../forms/cooking.js";
import { lighten, mix, ramp } from "../paint/color.js";
import { bevel, dome, ease } from "../paint/curves.js";
import { noise } from "../paint/noise.js";
import { line } from "../paint/paths.js";

export const defaults = { vary: 0.2 };

/** One limp strand of cabbage, carrot, onion, zest or pulled meat; `edge` colors one side. */
export function draw(brush, { color, edge, length = 120, width = 11, curl = 0.22, gloss = 0.65 }) {
  const { random } = brush;
  const own = ramp(tonesOf(color), random.between(0.25, 1));
  const path = line({
    length: length * random.between(0.7, 1.15),
    bow: random.within(length * curl),
    steps: 12,
  });
  const radius = (along) => (width / 2) * (0.55 + 0.45 * dome(along * 2 - 1));
  brush.tube({ path, radius, stiffness: 4, lift: -1.5, gloss, translucency: 0.85 }, (pixel) => {
    pixel.height = 2 + 4 * bevel(pixel.inset, 3.5) + pixel.across;
    pixel.color = mix(
      lighten(own, noise(pixel, 50, 4) * 0.08),
      edge ?? own,
      ease(0, 0.5, pixel.across),
    );
  });
}
