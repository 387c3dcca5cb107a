import { paintGlassBack, paintGlassFront, uprightBrush } from "../forms/glassware.js";
import { clamp } from "../paint/curves.js";

// A tall glass from the side, or a short tumbler.

function profileOf({ short = false, fill = 0.95 }) {
  const top = short ? -95 : -213;
  const bottom = 225;
  const narrowing = short ? 0.14 : 0.24;
  return {
    top,
    bottom,
    fillLine: bottom + (top - bottom) * fill,
    radiusAt: (y) => 165 * (1 - narrowing * clamp((y - top) / (bottom - top))),
  };
}

export const draw = (brush, options) =>
  paintGlassBack(uprightBrush(brush, options.area), profileOf(options));

export const drawFront = (brush, options) =>
  paintGlassFront(uprightBrush(brush, options.area), profileOf(options));
