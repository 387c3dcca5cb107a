import { bakedOn, paintLoopHandle, paintPan, wallHeight } from "../forms/pottery.js";
import { shrink, standingLevel } from "../forms/table.js";
import { lighten, mix } from "../paint/color.js";
import { bell, bevel, distance, ease, fraction } from "../paint/curves.js";
import { noise } from "../paint/noise.js";
import { part } from "../scene/part.js";

const DISH_WALL = { depth: 36, lip: 7, foot: 44 };

/** An enamel dish. A `corner` near its half height makes it an oval gratin dish. */
export const bakingDish = part({}, (brush, look) => {
  const { area, color = 0xf1ebde, rim = 0x27456e, corner = 150, handles = false } = look;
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
  paintPan(brush, { ...outline, level, wall: DISH_WALL }, (pixel) => {
    pixel.color = bakedOn(pixel, mix(color, rim, ease(14, 11, pixel.inset)));
  });
  return { ...shrink(outline, 32), level: level + 22 };
});

const SHEET_WALL = { depth: 22, lip: 7, foot: 44 };

export const sheetPan = part({}, (brush, { area, color = 0xb5b2ab }) => {
  const outline = { ...area.outline, corner: 44 };
  paintPan(brush, { ...outline, level: standingLevel(brush), wall: SHEET_WALL }, (pixel) => {
    pixel.color = bakedOn(pixel, color);
  });
  return { ...shrink(outline, 50), level: brush.levelAt() };
});

const PIE_WALL = { depth: 34, lip: 8, foot: 80 };
const PIE_GLAZE = 0xf4eee2;
const PIE_FLUTES = 26;

export const pieDish = part({}, (brush, { area }) => {
  const radius = area.outline.radiusY;
  const level = standingLevel(brush);
  brush.blob({ radius, level, gloss: 0.7 }, (pixel) => {
    const flute = Math.cos(pixel.bearing * PIE_FLUTES) * ease(50, 10, pixel.inset);
    const inset = pixel.inset - 5 + 5 * flute;
    pixel.opacity = inset;
    pixel.height = wallHeight(inset, PIE_WALL) + 4 * flute;
    pixel.color = PIE_GLAZE;
  });
  return { radius: radius - 46, level: level + 27 };
});

const COLUMNS = 3;
const ROWS = 2;

/** Each cup is an area of its own, so a layer is drawn once in every cup. */
export const muffinTin = part({}, (brush, { area, color = 0x8d8f92 }) => {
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
});
