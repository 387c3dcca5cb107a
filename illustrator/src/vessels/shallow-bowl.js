import { GLASS_LEVEL, uprightBrush } from "../forms/glassware.js";
import { shadeGlaze } from "../forms/materials.js";
import { CREAM_GLAZE } from "../forms/pottery.js";
import { paintFootShadow, rounded } from "../forms/standing.js";
import { bevel, ease } from "../paint/curves.js";

// A wide, low bowl from the side.

export const defaults = CREAM_GLAZE;

const RIM = { y: 115, radiusX: 340, radiusY: 118 };

export function draw(brush, { area, color, rim }) {
  const upright = uprightBrush(brush, area);
  paintFootShadow(upright, { y: 205, radius: 290 });
  upright.blob({ ...RIM, radiusY: 165, level: GLASS_LEVEL }, (pixel) => {
    pixel.opacity = pixel.y;
    pixel.height = 2;
    pixel.color = rounded(color, pixel.along);
  });
  upright.blob({ ...RIM, level: GLASS_LEVEL, replace: true }, (pixel) => {
    pixel.height = 6 * ease(0.7, 0.97, pixel.radial) + 2 * bevel(pixel.inset, 4);
    shadeGlaze(pixel, { color, rim, lip: 4 });
  });
  const scale = upright.frame.size / brush.frame.size;
  return { y: 130 * scale, radiusX: 275 * scale, radiusY: 84 * scale, level: GLASS_LEVEL };
}
