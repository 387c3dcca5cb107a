import { CREAM_GLAZE, paintDish } from "../forms/pottery.js";

export const defaults = { ...CREAM_GLAZE, in: "side" };

export function draw(brush, options) {
  const level = paintDish(brush, { ...options, depth: 28, flat: 0.62 });
  return { radius: options.area.outline.radiusY * 0.82, level: level + 19 };
}
