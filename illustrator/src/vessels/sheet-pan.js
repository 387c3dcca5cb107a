import { bakedOn, paintPan } from "../forms/pottery.js";
import { shrink, standingLevel } from "../forms/table.js";

const WALL = { depth: 22, lip: 7, foot: 44 };

export function draw(brush, { area, color = 0xb5b2ab }) {
  const outline = { ...area.outline, corner: 44 };
  paintPan(brush, { ...outline, level: standingLevel(brush), wall: WALL }, (pixel) => {
    pixel.color = bakedOn(pixel, color);
  });
  return { ...shrink(outline, 50), level: brush.levelAt() };
}
