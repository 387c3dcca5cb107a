import { paintPan } from "../forms/pottery.js";
import { standingLevel } from "../forms/table.js";
import { bevel } from "../paint/curves.js";

const WALL = { depth: 40, lip: 9, foot: 36 };
const GLAZE = 0xf7f3ea;
const RIBS = 56;

export function draw(brush, { area }) {
  const radius = area.outline.radiusY;
  const level = standingLevel(brush);
  brush.blob({ radius, level, lift: 26, gloss: 0.6 }, (pixel) => {
    const inset = pixel.inset - 2 + 2 * Math.cos(pixel.bearing * RIBS);
    pixel.opacity = inset;
    pixel.height = 10 * bevel(inset, 12);
    pixel.color = GLAZE;
  });
  paintPan(brush, { radius: radius - 11, level, wall: WALL }, (pixel) => {
    pixel.color = GLAZE;
  });
  return { radius: radius - 35, level: level + 34 };
}
