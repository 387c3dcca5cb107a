import { SEARED_WHITE_MEAT, shadeSeared } from "../forms/meat.js";
import { bevel, dome, ease } from "../paint/curves.js";
import { clouds } from "../paint/noise.js";

export const defaults = { vary: 0.05 };

/** A thin, floured and fried slice of chicken or liver. `colors` run from pale to dark. */
export function draw(brush, { colors = SEARED_WHITE_MEAT }) {
  const taper = (along) => 1.04 - 0.4 * ease(-0.4, 1.1, along);
  const outline = {
    radiusX: 185,
    radiusY: 112,
    squareness: 2.3,
    taper,
    wobble: 0.05,
    wobbleRate: 1.2,
    ragged: 0.008,
  };
  brush.blob({ ...outline, rest: 0.85 }, (pixel) => {
    const contact = ease(-0.35, 0.45, clouds(pixel, 110, 70)) * ease(0.95, 0.7, pixel.radial);
    pixel.height = 6 + 17 * bevel(pixel.inset, 18) + 5 * dome(pixel.radial);
    shadeSeared(pixel, colors, 0.3 + contact * 0.36 + ease(18, 0, pixel.inset) * 0.36);
  });
}
