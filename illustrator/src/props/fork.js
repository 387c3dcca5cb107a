import { paintHandle } from "../forms/cutlery.js";
import { METALS, shadeMetal } from "../forms/materials.js";
import { bevel, ease } from "../paint/curves.js";
import { line } from "../paint/paths.js";

export const defaults = { in: "cutlery" };

export function draw(brush, { metal = "brass" }) {
  const { head, level } = paintHandle(brush, METALS[metal]);
  for (const y of [-24, -8, 8, 24]) {
    head.tube(
      {
        x: -42,
        y,
        path: line({ length: 104 }),
        radius: (along) => 2.2 + 3.6 * along,
        level,
        lift: 3,
      },
      (pixel) => {
        pixel.height *= 0.5;
        shadeMetal(pixel, METALS[metal]);
      },
    );
  }
  const taper = (along) => 1.16 - 0.75 * ease(-0.5, 1.1, along);
  head.blob({ x: 26, radiusX: 36, radiusY: 27, squareness: 3, taper, level, lift: 3 }, (pixel) => {
    pixel.height = 4 * bevel(pixel.inset, 6);
    shadeMetal(pixel, METALS[metal]);
  });
}
