import { paintLoopHandle, paintPan } from "../forms/pottery.js";
import { standingLevel, towardHandle } from "../forms/table.js";
import { deepen, mix } from "../paint/color.js";
import { ease } from "../paint/curves.js";

const WALL = { depth: 62, lip: 12, foot: 62 };

export function draw(brush, { area, color = 0xb8401f, lining = 0xf1e6cf, handleTurn = -18 }) {
  const radius = area.outline.radiusY;
  const level = standingLevel(brush);
  for (const side of [-1, 1]) {
    const handle = {
      x: side * (radius + 6),
      level: level + 48,
      reach: 78,
      span: 118,
      thickness: 34,
    };
    paintLoopHandle(towardHandle(brush, area, handleTurn), handle, (pixel) => {
      pixel.color = color;
    });
  }
  paintPan(brush, { radius, level, wall: WALL }, (pixel) => {
    const enamel = mix(
      lining,
      deepen(color, ease(12, 0, pixel.inset) * 0.4),
      ease(23, 21, pixel.inset),
    );
    pixel.color = mix(enamel, 0x2c2624, ease(3.6, 2.4, Math.abs(pixel.inset - 22)));
  });
  return { radius: radius - 42, level: level + 42 };
}
