import { CREAM_GLAZE, paintDish } from "../forms/pottery.js";

export const defaults = CREAM_GLAZE;

export function draw(brush, options) {
  const { radiusX, radiusY } = options.area.outline;
  const depth = radiusY * 0.2;
  const level = paintDish(brush, { ...options, depth, flat: 0.62 });
  return { radiusX: radiusX * 0.88, radiusY: radiusY * 0.88, level: level + depth * 0.72 + 3 };
}
