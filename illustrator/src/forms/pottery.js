import { shadeGlaze } from "./materials.js";
import { standingLevel } from "./table.js";
import { mix } from "../paint/color.js";
import { bell, bevel, dome, ease } from "../paint/curves.js";
import { clouds } from "../paint/noise.js";

export const CREAM_GLAZE = { color: 0xf6f1e7, rim: 0xb08c62 };

/** A round or oval dish whose wall rises by `depth` beyond the share `flat` of its radius. */
export function paintDish(brush, { area, color, rim, depth, flat }) {
  const { radiusX, radiusY } = area.outline;
  const glaze = { color, rim, lip: Math.max(5, radiusY * 0.028) };
  const shape = { radiusX, radiusY, level: standingLevel(brush), lift: -3, wobble: 0.004 };
  return brush.blob(shape, (pixel) => {
    pixel.height =
      4 +
      depth * ease(flat, 1.02, pixel.radial) +
      glaze.lip * (bevel(pixel.inset, glaze.lip) - 0.5);
    shadeGlaze(pixel, glaze);
  });
}

/** The height of a steep-sided vessel: a rounded lip, then a wall that falls by `depth`. */
export const wallHeight = (inset, { depth, lip, foot }) =>
  3 + depth * ease(foot, lip * 1.7, inset) + lip * bevel(inset, lip);

/** A loop of a handle, half hidden under the rim that lies at `x`. */
export function paintLoopHandle(
  brush,
  { x, level, reach = 58, span = 100, thickness = 25 },
  shade,
) {
  const shape = { x, radiusX: reach, radiusY: span, corner: reach * 0.8, level, gloss: 0.7 };
  brush.blob(shape, (pixel) => {
    pixel.opacity = thickness - pixel.inset;
    pixel.height = 10 * dome((2 * pixel.inset) / thickness - 1);
    shade(pixel);
  });
}

/** A steep-sided vessel. It cuts off whatever part of a handle reaches inside it. */
export function paintPan(brush, { wall, ...shape }, shade) {
  brush.blob({ ...shape, replace: true, gloss: 0.7 }, (pixel) => {
    pixel.height = wallHeight(pixel.inset, wall);
    shade(pixel);
  });
}

/** `color` with the brown marks that an oven leaves at the foot of a pan's wall. */
export function bakedOn(pixel, color) {
  const nearWall = bell(pixel.inset - 42, 12);
  return nearWall > 0
    ? mix(color, 0x8a5220, nearWall * ease(-0.3, 0.9, clouds(pixel, 150)) * 0.3)
    : color;
}
