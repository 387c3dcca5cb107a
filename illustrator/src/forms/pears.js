import { ramp } from "../paint/color.js";
import { dome, ease } from "../paint/curves.js";
import { line } from "../paint/paths.js";

const girthAt = (along) => 1.1 - 0.56 * ease(-0.5, 0.55, along);

export const PEAR_OUTLINE = {
  radiusX: 150,
  radiusY: 100,
  squareness: 2.5,
  taper: girthAt,
  wobble: 0.012,
};

/** A whole pear, 300 long, with its stem to the right. `shade` also gets how far it bulges, 0 to 1. */
export function paintPear(brush, { thickness, gloss }, shade) {
  const level = brush.blob({ ...PEAR_OUTLINE, rest: 1, gloss, translucency: 0.7 }, (pixel) => {
    const bulge = (dome(pixel.radial) * girthAt(pixel.along)) / 1.1;
    pixel.height = 2 + thickness * bulge;
    shade(pixel, bulge);
  });
  const stem = { x: 174, y: 8, angle: 0.28, path: line({ length: 64, bow: -6 }) };
  brush.tube(
    { ...stem, radius: (along) => 4.5 + 3 * along ** 3, level, lift: thickness * 0.15 },
    (pixel) => {
      pixel.color = ramp([0x40220f, 0x8a5c2c], pixel.along);
    },
  );
}
