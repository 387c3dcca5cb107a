import { GLASS_LEVEL, paintGlassBack, paintGlassFront, uprightBrush } from "../forms/glassware.js";
import { mix } from "../paint/color.js";
import { ease } from "../paint/curves.js";
import { arc } from "../paint/paths.js";

// A glass mug from the side.

const PROFILE = {
  top: -110,
  bottom: 200,
  fillLine: -96,
  radiusAt: (y) => 172 - 34 * ease(60, 260, y),
};

export const defaults = { size: 1.1, nudge: { y: -40 } };

export function draw(brush, { area }) {
  const upright = uprightBrush(brush, area);
  const path = arc({ radiusX: 92, radiusY: 88, from: -1.75, to: 1.95 });
  // The handles of a pair point away from each other.
  const side = (area.index === 0) === area.mirrored ? -1 : 1;
  const handle = path.map(({ x, y }) => ({ x: side * (160 + x), y: y + 40 }));
  upright.tube({ path: handle, radius: 19, level: GLASS_LEVEL, gloss: 0.9 }, (pixel) => {
    pixel.height *= 0.6;
    pixel.color = mix(pixel.under, 0xeef4f3, 0.4 + 0.5 * pixel.radial ** 2);
  });
  return paintGlassBack(upright, PROFILE);
}

export const drawFront = (brush, { area }) => paintGlassFront(uprightBrush(brush, area), PROFILE);
