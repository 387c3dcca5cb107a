import { paintGlassBack, paintGlassFront, TILT, uprightBrush } from "../forms/glassware.js";
import { lighten } from "../paint/color.js";
import { ease } from "../paint/curves.js";
import { arc } from "../paint/paths.js";

// An open preserving jar from the side, tall or `short`.

const NECK_RADIUS = 146;

function profileOf({ short = false, fill = 0.93 }) {
  const top = short ? -120 : -212;
  const bottom = 208;
  return {
    top,
    bottom,
    fillLine: bottom + (top - bottom) * fill,
    radiusAt: (y) =>
      NECK_RADIUS + 30 * ease(top + 45, top + 115, y) - 10 * ease(bottom - 30, bottom + 30, y),
  };
}

export const draw = (brush, options) =>
  paintGlassBack(uprightBrush(brush, options.area), profileOf(options));

export function drawFront(brush, options) {
  const upright = uprightBrush(brush, options.area);
  const profile = profileOf(options);
  paintGlassFront(upright, profile);
  const thread = arc({ radiusX: NECK_RADIUS, radiusY: NECK_RADIUS * TILT, to: Math.PI });
  for (const drop of [18, 36]) {
    upright.tube(
      { y: profile.top + drop, path: thread, radius: 4, coat: true, gloss: 1 },
      (pixel) => {
        pixel.color = lighten(pixel.under, 0.5);
      },
    );
  }
}
