import { bakedOn, paintLoopHandle, paintPan } from "../forms/pottery.js";
import { shrink, standingLevel } from "../forms/table.js";
import { mix } from "../paint/color.js";
import { ease } from "../paint/curves.js";

const WALL = { depth: 36, lip: 7, foot: 44 };

/** An enamel dish. A `corner` near its half height makes it an oval gratin dish. */
export function draw(
  brush,
  { area, color = 0xf1ebde, rim = 0x27456e, corner = 150, handles = false },
) {
  const outline = { ...area.outline, corner: Math.min(corner, area.outline.radiusY) };
  const level = standingLevel(brush);
  for (const side of handles ? [-1, 1] : []) {
    paintLoopHandle(
      brush,
      { x: side * outline.radiusX, level: level + 24, span: 120, thickness: 30 },
      (pixel) => {
        pixel.color = rim;
      },
    );
  }
  paintPan(brush, { ...outline, level, wall: WALL }, (pixel) => {
    pixel.color = bakedOn(pixel, mix(color, rim, ease(14, 11, pixel.inset)));
  });
  return { ...shrink(outline, 32), level: level + 22 };
}
