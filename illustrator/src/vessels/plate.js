import { CREAM_GLAZE, paintDish } from "../forms/pottery.js";
import { shrink } from "../forms/table.js";

export const defaults = CREAM_GLAZE;

export function draw(brush, options) {
  const { outline } = options.area;
  paintDish(brush, { ...options, depth: 24, flat: 0.72 });
  return { ...shrink(outline, outline.radiusY * 0.15), level: brush.levelAt() + 4 };
}
