import { paintPan } from "../forms/pottery.js";
import { standingLevel } from "../forms/table.js";
import { mix } from "../paint/color.js";
import { bevel, ease } from "../paint/curves.js";

const WALL = { depth: 36, lip: 8, foot: 32 };

/** A glass jar from above, with its contents showing through the shoulder in `color`. */
export function draw(brush, { area, color = 0xcfe0dc }) {
  const radius = area.outline.radiusY;
  const level = standingLevel(brush);
  const glint = (pixel) => ease(0.75, 1, Math.cos(2 * pixel.bearing - 1.9));
  brush.blob({ radius, level, gloss: 1, translucency: 0.8 }, (pixel) => {
    pixel.height = 8 + 28 * bevel(pixel.inset, 34);
    pixel.color = mix(color, 0xe6f1ee, 0.2 + ease(11, 5, pixel.inset) * 0.55 + glint(pixel) * 0.2);
  });
  paintPan(brush, { radius: radius * 0.88, level: level + 14, wall: WALL }, (pixel) => {
    pixel.color = mix(
      color,
      0xf4faf8,
      0.62 + 0.2 * Math.cos(pixel.inset / 1.7) + glint(pixel) * 0.25,
    );
    pixel.gloss = 1;
  });
  return { radius: radius * 0.88 - 21, level: level + 46 };
}
