import { ramp } from "../paint/color.js";
import { ease, TURN } from "../paint/curves.js";
import { cells, clouds, noise } from "../paint/noise.js";

export const SEARED_RED_MEAT = [0xcf8c52, 0xa65a26, 0x763414, 0x44190a, 0x24100a];
export const SEARED_WHITE_MEAT = [0xfae2aa, 0xefb85a, 0xd0802a, 0x964614, 0x4a200c];

/** Adds a pan's crust to a piece whose height is set. `sear` picks from `colors`, pale to dark. */
export function shadeSeared(pixel, colors, sear) {
  const patch = clouds(pixel, 62);
  const crust = clouds(pixel, 17, 12);
  const crease = ease(0.16, 0, Math.abs(noise(pixel, 110, 44))) * ease(-0.2, 0.5, noise(pixel, 70));
  pixel.height += patch * 3 + crust * 0.85 - crease * 1.1;
  const tone = sear + patch * 0.2 + crust * 0.12 + noise(pixel, 4) * 0.04 - crease * 0.12;
  pixel.color = ramp(colors, tone);
  pixel.gloss = 0.75;
  pixel.translucency = 0.4;
}

/** The same for ground meat, whose crumbs brown on top and stay pale between. */
export function shadeMince(pixel, colors, sear) {
  const { fromCenter, shade } = cells(pixel, 14, 12, noise(pixel, 16) * 0.35);
  const patch = clouds(pixel, 38);
  pixel.height += patch * 2.6 - fromCenter * fromCenter * 2.6;
  pixel.color = ramp(colors, sear + patch * 0.2 + (0.4 - fromCenter) * 0.17 + (shade - 0.5) * 0.08);
  pixel.gloss = 0.68;
  pixel.translucency = 0.35;
}

/** 1 where the bars of a grill, `pitch` apart, crossed the piece, and 0 between them. */
export function grillMarks(pixel, pitch) {
  const position = pixel.x + pixel.y * 0.5 + noise(pixel, 14) * 3;
  return ease(0.2, 0.85, Math.cos((position / pitch) * TURN)) * ease(1, 0.7, pixel.radial);
}
