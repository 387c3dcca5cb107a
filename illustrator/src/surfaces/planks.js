import { shadeWood, WOODS } from "../forms/materials.js";
import { coverTable } from "../forms/table.js";
import { lighten, mix } from "../paint/color.js";
import { ease, fraction } from "../paint/curves.js";

const PLANK_WIDTH = 235;

/** Bare boards of a `wood`, or boards painted in a `color`. */
export function draw(brush, { wood = "walnut", color }) {
  const colors =
    color === undefined ? WOODS[wood] : [lighten(color, -0.2), color, lighten(color, 0.22)];
  coverTable(brush, (pixel) => {
    const planks = (pixel.y + 60) / PLANK_WIDTH;
    const seam = ease(4, 0.5, (0.5 - Math.abs(fraction(planks) - 0.5)) * PLANK_WIDTH);
    pixel.seed = Math.floor(planks) * 17;
    shadeWood(pixel, colors);
    pixel.color = mix(pixel.color, 0x2a160a, seam * 0.55);
    pixel.height -= seam * 2.2;
  });
}
