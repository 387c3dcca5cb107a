import { shadeMince } from "../forms/meat.js";
import { mix } from "../paint/color.js";
import { bell, bevel, ease } from "../paint/curves.js";
import { clouds, noise } from "../paint/noise.js";

export const depicts = ["ground pork"];
export const defaults = { vary: 0.04 };

const FRIED = [0xdca86c, 0xc48444, 0x965020, 0x5a2a10, 0x34160a];

/** Dark on its face and pale on its side, with a dimple and flecks of sage. Its left edge is raised, to overlap. */
export function draw(brush) {
  brush.blob(
    { radiusX: 116, radiusY: 111, wobble: 0.03, wobbleRate: 1.5, ragged: 0.012, rest: 0.4 },
    (pixel) => {
      const dimple = bell(pixel.radial, 0.3);
      const face = ease(1, 0.7, pixel.radial + noise(pixel, 30) * 0.07);
      pixel.height = 22 + 24 * bevel(pixel.inset, 20) - pixel.along * 18 - dimple * 5;
      shadeMince(pixel, FRIED, 0.34 + face * (0.3 + clouds(pixel, 80) * 0.18) - dimple * 0.2);
      pixel.color = mix(pixel.color, 0x55642a, ease(0.66, 0.76, noise(pixel, 19, 12)) * 0.85);
    },
  );
}
