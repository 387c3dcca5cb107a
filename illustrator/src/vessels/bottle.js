import { paintCap, paintGlassBack, paintGlassFront, uprightBrush } from "../forms/glassware.js";
import { ease } from "../paint/curves.js";

// A bottle from the side, open or with a `cork`.

const TOP = -232;
const BOTTOM = 228;

const profileOf = ({ fill = 0.82 }) => ({
  top: TOP,
  bottom: BOTTOM,
  fillLine: BOTTOM + (TOP - BOTTOM) * fill,
  radiusAt: (y) => 52 + 76 * ease(-185, -20, y) - 8 * ease(BOTTOM - 30, BOTTOM + 30, y),
});

export const draw = (brush, options) =>
  paintGlassBack(uprightBrush(brush, options.area), profileOf(options));

export function drawFront(brush, options) {
  const upright = uprightBrush(brush, options.area);
  paintGlassFront(upright, profileOf(options));
  if (options.cork)
    paintCap(upright, {
      y: TOP - 36,
      radius: 44,
      depth: 36,
      colors: [0x8a5c30, 0xc0925a, 0xe2c08c],
    });
}
