import { ramp } from "../paint/color.js";
import { bevel, dome, ease } from "../paint/curves.js";
import { noise } from "../paint/noise.js";
import { arc } from "../paint/paths.js";

export const depicts = ["fennel"];
export const defaults = { vary: 0.18 };

const PALE_TO_GREEN = [0xf4fad0, 0xe2f0ac, 0xbcdc74, 0x8cc050];

/** A thin, curved ribbon, shaved across the bulb. */
export function draw(brush) {
  const { random } = brush;
  const greenness = random.between(0, 0.55);
  const sweep = random.between(0.9, 1.5);
  const path = arc({
    radiusX: random.between(40, 64),
    radiusY: 76,
    from: -sweep,
    to: sweep,
    steps: 18,
  });
  const radius = (along) => 5 + 7 * dome(along * 1.6 - 0.65);
  brush.tube(
    { x: -36, path, radius, stiffness: 6, lift: -1.5, gloss: 0.75, translucency: 0.85 },
    (pixel) => {
      pixel.height = 2 + 2.5 * bevel(pixel.inset, 3) + pixel.across;
      pixel.color = ramp(
        PALE_TO_GREEN,
        greenness + ease(-0.3, -1, pixel.across) * 0.45 + noise(pixel, 5, 20) * 0.06,
      );
    },
  );
}
