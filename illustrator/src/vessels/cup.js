import { CREAM_GLAZE, paintDish, paintPan } from "../forms/pottery.js";
import { standingLevel, towardHandle } from "../forms/table.js";
import { bevel, dome } from "../paint/curves.js";

const WALL = { depth: 56, lip: 9, foot: 40 };

/** A cup from above, on a saucer when given that `saucer`'s color. */
export function draw(brush, { area, saucer, handleTurn = 35 }) {
  if (saucer !== undefined)
    paintDish(brush, { area, color: saucer, rim: saucer, depth: 16, flat: 0.7 });
  const radius = area.outline.radiusY * (saucer === undefined ? 0.88 : 0.74);
  const level = standingLevel(brush);
  const handle = {
    x: radius * 1.16,
    radiusX: radius * 0.28,
    radiusY: radius * 0.12,
    squareness: 3.5,
  };
  towardHandle(brush, area, handleTurn).blob(
    { ...handle, level, lift: 34, gloss: 0.7 },
    (pixel) => {
      pixel.height = 14 * bevel(pixel.inset, 16) + 8 * dome(pixel.along);
      pixel.color = CREAM_GLAZE.color;
    },
  );
  paintPan(brush, { radius, level, wall: WALL }, (pixel) => {
    pixel.color = CREAM_GLAZE.color;
  });
  return { radius: radius - 26, level: level + 42 };
}
