import { shadeIron } from "../forms/materials.js";
import { paintLoopHandle, paintPan } from "../forms/pottery.js";
import { standingLevel, towardHandle } from "../forms/table.js";
import { bevel, distance, ease } from "../paint/curves.js";

const WALL = { depth: 46, lip: 8, foot: 46 };

export function draw(brush, { area, handleTurn = 24 }) {
  const radius = area.outline.radiusY;
  const level = standingLevel(brush);
  const turned = towardHandle(brush, area, handleTurn);
  const taper = (along) => 0.88 + 0.2 * along + 0.7 * ease(-0.45, -1, along);
  turned.blob(
    { x: radius + 165, radiusX: 185, radiusY: 50, squareness: 3.2, taper, level, lift: 28 },
    (pixel) => {
      const fromHole = distance((pixel.x - 128) / 1.5, pixel.y) - 17;
      pixel.opacity = fromHole;
      pixel.height = 12 * bevel(Math.min(pixel.inset, fromHole), 14);
      shadeIron(pixel);
    },
  );
  paintLoopHandle(turned, { x: -radius - 8, level: level + 14 }, shadeIron);
  paintPan(brush, { radius, level, wall: WALL }, shadeIron);
  return { radius: radius - 28, level: level + 31 };
}
