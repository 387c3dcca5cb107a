import { shadeWood, WOODS } from "../forms/materials.js";
import { bevel, ease, TURN } from "../paint/curves.js";
import { line } from "../paint/paths.js";

export const defaults = { in: "cutlery" };

export function draw(brush, { wood = "oak" }) {
  const level = brush.levelUnder({ radiusX: 50, radiusY: 280, rest: 1 }) + 3;
  const head = brush.at({ y: -170, angle: TURN / 4 });
  head.tube(
    {
      x: 280,
      path: line({ length: 420 }),
      radius: (along) => 13 + 8 * ease(0.15, 0, along) + 3 * along,
      level,
    },
    (pixel) => {
      pixel.height *= 0.7;
      shadeWood(pixel, WOODS[wood]);
    },
  );
  head.blob(
    {
      radiusX: 82,
      radiusY: 56,
      taper: (along) => 1 - 0.12 * along,
      level,
      replace: true,
      gloss: 0.3,
    },
    (pixel) => {
      pixel.height = 9 * ease(0.1, 0.85, pixel.radial) + 6 * bevel(pixel.inset, 6);
      shadeWood(pixel, WOODS[wood]);
    },
  );
}
