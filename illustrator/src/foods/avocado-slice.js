import { AVOCADO_FLESH } from "../forms/avocado.js";
import { ramp } from "../paint/color.js";
import { bevel, dome, ease } from "../paint/curves.js";
import { noise } from "../paint/noise.js";
import { line } from "../paint/paths.js";

export const depicts = ["avocado"];
export const defaults = { vary: 0.05 };

export function draw(brush) {
  const level = brush.levelUnder({ radiusX: 95, radiusY: 26, rest: 0.85 });
  const path = line({ length: 200, bow: 34, steps: 40 });
  const radius = (along) => 4 + (25 - 7 * along) * dome(along * 2 - 1) ** 1.4;
  brush.tube({ y: -22, path, radius, level, gloss: 0.5, translucency: 0.7 }, (pixel) => {
    pixel.height = 9 + 7 * bevel(pixel.inset, 5) + pixel.y * 0.25;
    pixel.color = ramp(AVOCADO_FLESH, ease(-1.1, 1.1, pixel.across) + noise(pixel, 60, 9) * 0.05);
  });
}
