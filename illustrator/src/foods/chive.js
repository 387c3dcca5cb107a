import { dome } from "../paint/curves.js";

export const depicts = ["chives"];
export const defaults = { evenness: 2 };

const GREENS = [0x2f7a20, 0x47962a, 0x66ae38];

/** A snipped piece or, given a `length`, a whole blade. */
export function draw(brush, { length = brush.random.between(14, 26) }) {
  const color = brush.random.pick(GREENS);
  brush.blob(
    { radiusX: length / 2, radiusY: 3.6, corner: 1, rest: 0.9, gloss: 0.5, translucency: 0.4 },
    (pixel) => {
      pixel.height = 1.5 + 3.5 * dome(pixel.across);
      pixel.color = color;
    },
  );
}
