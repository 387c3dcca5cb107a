import { shadeWood, WOODS } from "../forms/materials.js";
import { ease } from "../paint/curves.js";
import { line } from "../paint/paths.js";

export function draw(brush, { length = 620 }) {
  const radius = (along) => 1 + 4.5 * ease(1, 0.93, along);
  brush.tube({ path: line({ length, steps: 40 }), radius, stiffness: 200, lift: 5 }, (pixel) =>
    shadeWood(pixel, WOODS.oak),
  );
}
