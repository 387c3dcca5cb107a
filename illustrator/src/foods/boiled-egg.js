import { EGG_OUTLINE, EGG_WHITE, YOLK } from "../forms/boiled-egg.js";
import { mix, ramp } from "../paint/color.js";
import { bevel, distance, ease } from "../paint/curves.js";
import { noise } from "../paint/noise.js";

export const depicts = ["egg"];
export const defaults = { vary: 0.03 };

/** A quarter, with the ridge between its two cut faces uppermost. */
export function draw(brush) {
  brush.blob({ ...EGG_OUTLINE, radiusY: 35 }, (pixel) => {
    const fromYolk = distance(pixel.x + 9, pixel.y / 0.7) / 32;
    const yolk = ease(1.03, 0.97, fromYolk);
    const crumb = noise(pixel, 6);
    pixel.height =
      30 + 10 * bevel(pixel.inset, 7) - Math.abs(pixel.y) * 0.45 + yolk * (crumb * 0.25 - 0.8);
    pixel.color = mix(EGG_WHITE, ramp(YOLK, 0.1 + fromYolk ** 2 * 0.7 + crumb * 0.08), yolk);
  });
}
