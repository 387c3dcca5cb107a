import { GLASS_LEVEL, paintGlassBack, paintGlassFront, uprightBrush } from "../forms/glassware.js";
import { lighten } from "../paint/color.js";
import { bell } from "../paint/curves.js";
import { arc } from "../paint/paths.js";

// A round-bellied glass pitcher with a flared lip, from the side.

const PROFILE = {
  top: -215,
  bottom: 215,
  fillLine: -140,
  radiusAt: (y) => 104 + 76 * bell(y - 95, 165) + 30 * bell(y + 230, 50),
};
const HANDLE = arc({ radiusX: 100, radiusY: 118, from: 1.8, to: 5.05 });

export function draw(brush, { area }) {
  const upright = uprightBrush(brush, area);
  upright.tube(
    { x: -150, y: -30, path: HANDLE, radius: 16, level: GLASS_LEVEL, gloss: 1 },
    (pixel) => {
      pixel.height *= 0.4;
      pixel.color = lighten(pixel.under, 0.3 + 0.5 * pixel.radial ** 3);
    },
  );
  return paintGlassBack(upright, PROFILE);
}

export const drawFront = (brush, { area }) => paintGlassFront(uprightBrush(brush, area), PROFILE);
