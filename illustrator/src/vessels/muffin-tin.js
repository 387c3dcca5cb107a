import { standingLevel } from "../forms/table.js";
import { lighten } from "../paint/color.js";
import { bell, bevel, distance, ease, fraction } from "../paint/curves.js";
import { noise } from "../paint/noise.js";

const COLUMNS = 3;
const ROWS = 2;

/** Each cup is an area of its own, so a layer is drawn once in every cup. */
export function draw(brush, { area, color = 0x8d8f92 }) {
  const { radiusX, radiusY } = area.outline;
  const pitchX = (2 * radiusX - 70) / COLUMNS;
  const pitchY = (2 * radiusY - 70) / ROWS;
  const radius = Math.min(pitchX, pitchY) * 0.44;
  const level = standingLevel(brush);
  brush.blob({ radiusX, radiusY, corner: 56, level, gloss: 0.65 }, (pixel) => {
    const fromCup =
      distance(
        (fraction(pixel.x / pitchX + COLUMNS / 2) - 0.5) * pitchX,
        (fraction(pixel.y / pitchY + ROWS / 2) - 0.5) * pitchY,
      ) - radius;
    const cup = pixel.inset > 35 ? 2 * bell(fromCup - 5, 4) - 28 * ease(2, -30, fromCup) : 0;
    pixel.height = 28 + 6 * bevel(pixel.inset, 6) - 3 * ease(12, 20, pixel.inset) + cup;
    pixel.color = lighten(color, noise(pixel, 160, 3) * 0.025);
  });
  return Array.from({ length: COLUMNS * ROWS }, (_, index) => ({
    x: ((index % COLUMNS) - (COLUMNS - 1) / 2) * pitchX,
    y: (Math.floor(index / COLUMNS) - (ROWS - 1) / 2) * pitchY,
    radius,
    level: level + 28,
  }));
}
