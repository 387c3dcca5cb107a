import { paintCap, paintGlassBack, paintGlassFront, uprightBrush } from "../forms/glassware.js";
import { ease } from "../paint/curves.js";

// A corked bottle from the side.

const TOP = -232;
const BOTTOM = 228;

const PROFILE = {
  top: TOP,
  bottom: BOTTOM,
  fillLine: BOTTOM + (TOP - BOTTOM) * 0.82,
  radiusAt: (y) => 52 + 76 * ease(-185, -20, y) - 8 * ease(BOTTOM - 30, BOTTOM + 30, y),
};

export const draw = (brush, { area }) => paintGlassBack(uprightBrush(brush, area), PROFILE);

export function drawFront(brush, { area }) {
  const upright = uprightBrush(brush, area);
  paintGlassFront(upright, PROFILE);
  paintCap(upright, {
    y: TOP - 36,
    radius: 44,
    depth: 36,
    colors: [0x8a5c30, 0xc0925a, 0xe2c08c],
  });
}
