import { ramp } from "../paint/color.js";
import { bevel, dome, ease } from "../paint/curves.js";
import { noise } from "../paint/noise.js";
import { arc } from "../paint/paths.js";

export const depicts = ["onion", "shallot"];
export const defaults = { vary: 0.2 };

const AMBER = [0xfae6b0, 0xecb45c, 0xc87828, 0x7c3810];

/** A limp half ring, fried until glassy and brown at the tips. */
export function draw(brush) {
  const { random } = brush;
  const tone = random.between(-0.05, 0.5);
  const path = arc({
    radiusX: random.between(42, 58),
    radiusY: random.between(28, 46),
    to: random.between(2.6, 4.2),
    steps: 20,
  });
  const radius = (along) => 2 + 8 * dome(along * 2 - 1);
  brush.tube(
    { y: -16, path, radius, stiffness: 3, lift: -1, gloss: 0.95, translucency: 0.95 },
    (pixel) => {
      pixel.height = 2 + 4 * bevel(pixel.inset, 4) + pixel.across;
      pixel.color = ramp(
        AMBER,
        tone +
          (pixel.along * 2 - 1) ** 4 * 0.4 +
          ease(0, -1, pixel.across) * 0.3 +
          noise(pixel, 30) * 0.12,
      );
      pixel.opacity = 0.9;
    },
  );
}
