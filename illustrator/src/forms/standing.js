import { deepen, lighten, tint } from "../paint/color.js";
import { bell, ease } from "../paint/curves.js";

// Whatever stands in a view from the side stays nearly flat, or it would shade the wall.

/** The shadow on the table of something whose foot is at `y`. */
export function paintFootShadow(brush, { y, radius }) {
  const outline = { x: radius * 0.2, y, radiusX: radius * 1.3, radiusY: radius * 0.42 };
  brush.blob({ ...outline, coat: true, gloss: 0 }, (pixel) => {
    pixel.color = tint(pixel.under, 0x604c50, 0.6 * ease(1, 0.3, pixel.radial));
  });
}

/** `color` on a round body lit from the left; `side` runs from -1 to 1. */
export const rounded = (color, side) =>
  lighten(
    deepen(color, ease(-0.3, 1, side) * 0.6 + side ** 4 * 0.25),
    bell(side + 0.5, 0.22) * 0.2,
  );
