import { mix } from "../paint/color.js";
import { bell, bevel, ease, TURN } from "../paint/curves.js";
import { line } from "../paint/paths.js";

export const defaults = { in: "cutlery" };

/** A short, deep soup spoon with a blue line inside its lip. */
export function draw(brush) {
  const level = brush.levelUnder({ radiusX: 60, radiusY: 190, rest: 1 }) + 3;
  const radius = (along) => 21 + 39 * ease(0.62, -0.05, along);
  const path = line({ length: 270, steps: 60 });
  brush.tube({ angle: TURN / 4, path, radius, level, gloss: 0.7, translucency: 0.3 }, (pixel) => {
    pixel.height = 3 + 13 * ease(36, 5, pixel.inset) + 5 * bevel(pixel.inset, 5);
    pixel.color = mix(0xf9f7f1, 0x2c5698, bell(pixel.inset - 8, 2.2));
  });
}
