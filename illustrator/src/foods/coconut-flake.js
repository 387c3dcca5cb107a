import { ramp } from "../paint/color.js";
import { bevel, dome, ease } from "../paint/curves.js";
import { noise } from "../paint/noise.js";
import { line } from "../paint/paths.js";

export const depicts = ["coconut flakes"];
export const defaults = { vary: 0.2 };

const TOASTING = [0xfffcf4, 0xf8e2b0, 0xdc9c48, 0xa45e22];

/** A curved shaving, white at a `browning` of 0 and brown along its edge at 1. */
export function draw(brush, { browning = 0.6 }) {
  const { random } = brush;
  const toast = browning * random.between(0.5, 1.2);
  const path = line({ length: random.between(44, 62), bow: random.between(7, 15), steps: 12 });
  const radius = (along) => 3 + 12 * dome(along * 1.8 - 0.8);
  brush.tube({ path, radius, gloss: 0.25, translucency: 0.7 }, (pixel) => {
    pixel.height = 3 + 2 * bevel(pixel.inset, 2) + 3 * pixel.across ** 2;
    pixel.color = ramp(
      TOASTING,
      toast * (0.12 + ease(-0.6, 1.1, pixel.across + noise(pixel, 30) * 0.3)),
    );
  });
}
