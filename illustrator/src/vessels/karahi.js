import { METALS, shadeMetal } from "../forms/materials.js";
import { paintLoopHandle, paintPan } from "../forms/pottery.js";
import { standingLevel, towardHandle } from "../forms/table.js";
import { mix, ramp } from "../paint/color.js";
import { ease } from "../paint/curves.js";
import { cells } from "../paint/noise.js";

const WALL = { depth: 60, lip: 7, foot: 110 };

/** A serving pan of hammered copper, lined with steel, with two brass handles. */
export function draw(brush, { area }) {
  const radius = area.outline.radiusY;
  const level = standingLevel(brush);
  const handle = { x: radius + 14, level: level + 50, reach: 84, span: 92, thickness: 20 };
  for (const turn of [20, 200]) {
    paintLoopHandle(towardHandle(brush, area, turn), handle, (pixel) =>
      shadeMetal(pixel, METALS.brass),
    );
  }
  paintPan(brush, { radius, level, wall: WALL }, (pixel) => {
    const dent = cells(pixel, 20).fromCenter ** 2 * ease(10, 16, pixel.inset);
    const gleam = Math.sin(pixel.bearing * 4 + 1) * 0.2 + ease(14, 6, pixel.inset) * 0.22;
    pixel.height += dent * 2.4;
    pixel.color = mix(
      ramp(METALS.copper, 0.3 + gleam),
      ramp(METALS.steel, 0.55 + gleam + dent * 0.3),
      ease(17, 19, pixel.inset),
    );
  });
  return { radius: radius - 56, level: level + 40 };
}
