import { paintLeaf } from "../forms/leaves.js";
import { ramp } from "../paint/color.js";
import { bell, distance, dome, TURN } from "../paint/curves.js";
import { noise } from "../paint/noise.js";

export const depicts = ["tomato"];

const SEPALS = 5;
const STALK = { y: -34 };

/** `plumpness` near 0 flattens it to a print on a label. */
export function draw(brush, { plumpness = 1 }) {
  brush.blob(
    { radiusX: 90, radiusY: 80, wobble: 0.02, gloss: 0.85, translucency: 0.7 },
    (pixel) => {
      const dimple = bell(distance(pixel.x, pixel.y - STALK.y), 24);
      pixel.height = 2 + plumpness * (56 * dome(pixel.radial) - 5 * dimple);
      pixel.color = ramp(
        [0xc8180c, 0xe83418, 0xf87828],
        0.45 - pixel.across * 0.2 + dimple * 0.4 + noise(pixel, 70) * 0.1,
      );
    },
  );
  for (let sepal = 0; sepal < SEPALS; sepal++) {
    paintLeaf(brush.at({ ...STALK, angle: (sepal / SEPALS) * TURN }).at({ x: 19, size: 0.42 }), {
      breadth: 0.26,
      point: 0.6,
    });
  }
}
