import { paintRootTops } from "../forms/root-tops.js";
import { ramp } from "../paint/color.js";
import { ease } from "../paint/curves.js";
import { clouds, noise } from "../paint/noise.js";
import { line } from "../paint/paths.js";

export const depicts = ["parsnip", "daikon"];

const SKIN = [0xb89458, 0xead6a4, 0xf9efd0];

/** A whole root; with whiter `colors`, a daikon. */
export function draw(brush, { colors = SKIN }) {
  const level = brush.levelUnder({ radiusX: 200, radiusY: 40, rest: 0.9 });
  paintRootTops(brush.at({ x: -215 }), {
    angles: [-0.3, 0.3, 0],
    colors: [0x5c9430, 0xb4cc6c],
    x: -40,
    path: line({ length: 60 }),
    radius: 7,
    level,
    lift: 12,
  });
  const path = line({ length: 400, bow: brush.random.within(14) });
  brush.tube(
    { path, radius: (along) => 4 + 46 * (1 - along) ** 1.4, level, translucency: 0.5 },
    (pixel) => {
      const crease = ease(0.45, 0.85, noise(pixel, 7, 70));
      pixel.height += 4 - crease;
      pixel.color = ramp(colors, 0.72 + clouds(pixel, 50) * 0.2 - crease * 0.6);
    },
  );
}
