import { METALS, shadeMetal } from "../forms/materials.js";
import { deepen } from "../paint/color.js";
import { dome, ease, TURN } from "../paint/curves.js";
import { line } from "../paint/paths.js";

/** From the side: a ribbon of sauce that falls to the origin from a spoon `drop` above it. */
export function draw(brush, { color, drop }) {
  const level = brush.levelAt() + 2;
  const spoon = brush.at({ x: 66, y: -drop, angle: -0.2 });
  spoon.tube(
    {
      x: 320,
      y: -6,
      path: line({ length: 480, bow: -14 }),
      radius: (along) => 8 + 9 * along,
      level,
    },
    (pixel) => {
      pixel.height *= 0.4;
      shadeMetal(pixel, METALS.brass);
    },
  );
  spoon.blob({ radiusX: 96, radiusY: 46, level, lift: 4 }, (pixel) =>
    shadeMetal(pixel, METALS.brass),
  );

  const sauce = { level, lift: 5, gloss: 0.7, translucency: 0.9 };
  const shadeSauce = (pixel) => {
    pixel.height = 8 * dome(pixel.radial);
    pixel.color = color;
  };
  spoon.blob({ ...sauce, x: -4, y: -11, radiusX: 88, radiusY: 34 }, shadeSauce);
  const radius = (along) => 9 + 17 * ease(0.5, 0, along) + 5 * ease(0.8, 1, along);
  brush.tube(
    {
      ...sauce,
      y: 6 - drop / 2,
      angle: TURN / 4,
      path: line({ length: drop - 12, bow: 4 }),
      radius,
    },
    shadeSauce,
  );
  brush.blob(
    { y: 8, radiusX: 95, radiusY: 32, coat: true, gloss: 0.7, translucency: 0.9 },
    (pixel) => {
      const fold = Math.cos(pixel.radial * 15);
      pixel.height = (1 - pixel.radial) * (6 + fold * 2);
      pixel.opacity = ease(1, 0.5, pixel.radial);
      pixel.color = deepen(color, 0.1 - fold * 0.1);
    },
  );
}
