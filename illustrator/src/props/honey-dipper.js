import { shadeWood, WOODS } from "../forms/materials.js";
import { dome, ease, TURN } from "../paint/curves.js";
import { line } from "../paint/paths.js";

export const defaults = { in: "cutlery" };

export function draw(brush) {
  const level = brush.levelUnder({ radiusX: 35, radiusY: 210, rest: 1 }) + 3;
  const head = brush.at({ y: -140, angle: TURN / 4 });
  head.tube(
    {
      x: 190,
      path: line({ length: 300 }),
      radius: (along) => 8 + 6 * ease(0.8, 1, along),
      level,
      lift: 6,
    },
    (pixel) => shadeWood(pixel, WOODS.oak),
  );
  const ridge = (along) => ease(-0.6, 0.2, Math.cos(along * 16));
  head.blob(
    {
      radiusX: 56,
      radiusY: 38,
      squareness: 2.8,
      taper: (along) => 0.75 + 0.25 * ridge(along),
      level,
      gloss: 0.6,
    },
    (pixel) => {
      pixel.height = (20 + 9 * ridge(pixel.along)) * dome(pixel.radial);
      shadeWood(pixel, WOODS.oak);
    },
  );
}
