import { standingLevel } from "../forms/table.js";
import { lighten } from "../paint/color.js";
import { bell, bevel, distance, ease, fraction } from "../paint/curves.js";
import { noise } from "../paint/noise.js";

/** Each cup is an area of its own, so a layer is drawn once in every cup. */
export function draw(brush, { area, color = 0x8d8f92, columns = 3, rows = 2 }) {
  const { radiusX, radiusY } = area.outline;
  const pitchX = (2 * radiusX - 70) / columns;
  const pitchY = (2 * radiusY - 70) / rows;
  const radius = Math.min(pitchX, pitchY) * 0.44;
  const level = standingLevel(brush);
  brush.blob({ radiusX, radiusY, corner: 56, level, gloss: 0.65 }, (pixel) => {
    const fromCup =
      distance(
        (fraction(pixel.x / pitchX + columns / 2) - 0.5) * pitchX,
        (fraction(pixel.y / pitchY + rows / 2) - 0.5) * pitchY,
      ) - radius;
    const cup = pixel.inset > 35 ? 2 * bell(fromCup - 5, 4) - 28 * ease(2, -30, fromCup) : 0;
    pixel.height = 28 + 6 * bevel(pixel.inset, 6) - 3 * ease(12, 20, pixel.inset) + cup;
    pixel.color = lighten(color, noise(pixel, 160, 3) * 0.025);
  });
  return Array.from({ length: columns * rows }, (_, index) => ({
    x: ((index % columns) - (columns - 1) / 2) * pitchX,
    y: (Math.floor(index / columns) - (rows - 1) / 2) * pitchY,
    radius,
    level: level + 28,
  }));
}
