import { BAKED_GOLD } from "../forms/baking.js";
import { ramp } from "../paint/color.js";
import { ease } from "../paint/curves.js";
import { clouds } from "../paint/noise.js";
import { arc } from "../paint/paths.js";

export const depicts = ["cashew"];
export const defaults = { vary: 0.08 };

export function draw(brush, { browning = 0.4 }) {
  const path = arc({ radiusX: 26, radiusY: 22, from: 0.1, to: 3, steps: 20 });
  const level = brush.levelUnder({ radiusX: 36, radiusY: 22 });
  const radius = (along) => 15.5 - 5 * along * along;
  brush.tube({ y: -12, path, radius, level, lift: 2, gloss: 0.5, translucency: 0.6 }, (pixel) => {
    const toast = ease(-0.5, 0.9, clouds(pixel, 36) + 0.3 - pixel.radial * 0.4);
    pixel.color = ramp(BAKED_GOLD, 0.05 + browning * (0.3 + toast));
  });
}
