import { SEARED_RED_MEAT, shadeMince } from "../forms/meat.js";
import { dome } from "../paint/curves.js";

export const depicts = [
  "ground beef",
  "ground pork",
  "ground lamb",
  "ground turkey",
  "ground chicken",
];

export function draw(brush) {
  const outline = { radiusX: 58, radiusY: 55, corner: 55, rough: 4, roughScale: 30 };
  brush.blob({ ...outline, angle: brush.random.angle(), lift: -4 }, (pixel) => {
    pixel.height = 9 + 40 * dome(pixel.radial);
    shadeMince(pixel, SEARED_RED_MEAT, 0.36);
  });
}
