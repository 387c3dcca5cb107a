import { wallHeight } from "../forms/pottery.js";
import { standingLevel } from "../forms/table.js";
import { ease } from "../paint/curves.js";

const WALL = { depth: 34, lip: 8, foot: 80 };
const GLAZE = 0xf4eee2;
const FLUTES = 26;

export function draw(brush, { area }) {
  const radius = area.outline.radiusY;
  const level = standingLevel(brush);
  brush.blob({ radius, level, gloss: 0.7 }, (pixel) => {
    const flute = Math.cos(pixel.bearing * FLUTES) * ease(50, 10, pixel.inset);
    const inset = pixel.inset - 5 + 5 * flute;
    pixel.opacity = inset;
    pixel.height = wallHeight(inset, WALL) + 4 * flute;
    pixel.color = GLAZE;
  });
  return { radius: radius - 46, level: level + 27 };
}
