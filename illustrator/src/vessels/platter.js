import { shadeGlaze } from "../forms/materials.js";
import { CREAM_GLAZE } from "../forms/pottery.js";
import { standingLevel } from "../forms/table.js";
import { mix } from "../paint/color.js";
import { bell, bevel, ease } from "../paint/curves.js";

export const defaults = CREAM_GLAZE;

/** An oval with a flat, lined rim. */
export function draw(brush, { area, color, rim }) {
  const { radiusX, radiusY } = area.outline;
  const glaze = { color, rim, lip: 9 };
  brush.blob(
    { radiusX, radiusY, squareness: 2.25, level: standingLevel(brush), wobble: 0.003 },
    (pixel) => {
      pixel.height =
        14 * ease(70, 36, pixel.inset) + 5 * ease(40, 0, pixel.inset) + 6 * bevel(pixel.inset, 8);
      shadeGlaze(pixel, glaze);
      pixel.color = mix(pixel.color, rim, bell(pixel.inset - 22, 1.8) * 0.8);
    },
  );
  return { radiusX: radiusX * 0.86, radiusY: radiusY * 0.86, level: brush.levelAt() + 4 };
}
