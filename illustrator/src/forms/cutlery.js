import { shadeMetal } from "./materials.js";
import { TURN } from "../paint/curves.js";
import { line } from "../paint/paths.js";

/** Paints a handle that points down the picture, and returns a brush and level for the head. */
export function paintHandle(brush, metal) {
  const head = brush.at({ y: -160, angle: TURN / 4 });
  const level = Math.max(brush.levelUnder({ radiusX: 45, radiusY: 250, rest: 1 }) + 3, 10);
  head.tube(
    { x: 220, path: line({ length: 350 }), radius: (along) => 6.5 + 8.5 * along * along, level },
    (pixel) => {
      pixel.height = pixel.height * 0.5 + 3;
      shadeMetal(pixel, metal);
    },
  );
  return { head, level };
}
