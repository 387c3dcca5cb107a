import { EGG_OUTLINE, shadeCutEgg } from "../forms/boiled-egg.js";
import { bevel, distance } from "../paint/curves.js";

export const depicts = ["egg"];
export const defaults = { vary: 0.03 };

/** Half an egg or, when `quartered`, a wedge of one. */
export function draw(brush, { quartered = false }) {
  const breadth = quartered ? 0.7 : 1;
  brush.blob({ ...EGG_OUTLINE, radiusY: EGG_OUTLINE.radiusY * breadth }, (pixel) => {
    const ridge = quartered ? 16 - Math.abs(pixel.y) * 0.45 : 0;
    pixel.height = 14 + 10 * bevel(pixel.inset, 7) + ridge;
    shadeCutEgg(pixel, distance(pixel.x + 9, pixel.y / breadth) / 32);
  });
}
