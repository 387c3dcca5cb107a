import { shadeWood, WOODS } from "../forms/materials.js";
import { TURN } from "../paint/curves.js";
import { line } from "../paint/paths.js";

export const defaults = { in: "cutlery" };

/** `color` is the lacquer on the thick ends. */
export function draw(brush, { wood = "oak", color = 0x8e2418 }) {
  const level = brush.levelUnder({ radiusX: 30, radiusY: 300, rest: 1 }) + 4;
  for (const side of [-1, 1]) {
    const stick = { x: side * 17, angle: TURN / 4 - side * 0.025, path: line({ length: 560 }) };
    brush.tube({ ...stick, radius: (along) => 4.5 + 5.5 * along, level, gloss: 0.6 }, (pixel) => {
      shadeWood(pixel, WOODS[wood]);
      if (pixel.along > 0.68) pixel.color = color;
    });
  }
}
