import { tonesOf } from "../forms/cooking.js";
import { ramp } from "../paint/color.js";
import { arc } from "../paint/paths.js";

export const defaults = { vary: 0.15 };

/** A few long, limp strands of a vegetable that curve together. */
export function draw(brush, { color, strands = 7 }) {
  const { random } = brush;
  for (let strand = 0; strand < strands; strand++) {
    const own = ramp(tonesOf(color), random.between(0.35, 0.7));
    const radius = 46 + strand * 11 + random.within(3);
    const from = random.between(-2.3, -1.5);
    const path = arc({ radiusX: radius * 1.3, radiusY: radius, from, to: from + 3.8, steps: 32 });
    brush.tube(
      { x: -40, path, radius: 6, stiffness: 3, lift: -1, gloss: 0.75, translucency: 0.9 },
      (pixel) => {
        pixel.color = own;
      },
    );
  }
}
