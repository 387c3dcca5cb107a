import { ORANGE } from "../forms/citrus.js";
import { ramp } from "../paint/color.js";
import { bevel } from "../paint/curves.js";
import { noise } from "../paint/noise.js";
import { line } from "../paint/paths.js";

export const depicts = ["orange"];
export const defaults = { vary: 0.08 };

export function draw(brush) {
  const level = brush.levelUnder({ radiusX: 62, radiusY: 28, rest: 0.9 });
  const radius = (along) => 4 + 23 * Math.abs(Math.sin(along * Math.PI)) ** 0.7;
  brush.tube(
    {
      y: -16,
      path: line({ length: 128, bow: 25, steps: 36 }),
      radius,
      level,
      gloss: 0.9,
      translucency: 0.9,
    },
    (pixel) => {
      const pulp = noise(pixel, 6, 26);
      pixel.height = 6 + 10 * bevel(pixel.inset, 10) + pixel.y * 0.2 + pulp * 0.45;
      pixel.color = ramp(ORANGE.flesh, 0.48 + pulp * 0.25 - pixel.across * 0.28);
    },
  );
}
