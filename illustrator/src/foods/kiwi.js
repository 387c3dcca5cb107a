import { mix, ramp } from "../paint/color.js";
import { bearingOf, bell, bevel, distance, ease, fraction, TURN } from "../paint/curves.js";
import { noiseAt } from "../paint/noise.js";

export const depicts = ["kiwi"];
export const defaults = { vary: 0.08 };

const FLESH = [0xf8f8cc, 0xf0f4b4, 0x6c9c18, 0x98cc34, 0xa4d440, 0x7cbc28];
const RAYS = 26;

/** Shades the flesh at a point given in shares of the fruit's radius. */
function shadeFlesh(pixel, x, y) {
  const radial = distance(x, y);
  const ray = (bearingOf(x, y) / TURN) * RAYS;
  const offRay = Math.abs(fraction(ray) - 0.5);
  const offRing = Math.abs(radial - 0.45 - 0.06 * noiseAt(Math.floor(ray) * 3.3, pixel.seed));
  const seed = ease(1.1, 0.8, distance(offRay / 0.27, (offRing - 0.06) / 0.048));
  const streak = ease(0.3, 0.5, offRay) * bell(radial - 0.5, 0.32);
  pixel.color = mix(mix(ramp(FLESH, radial), FLESH[1], streak * 0.55), 0x1c160c, seed);
}

/** A half with its skin on or, when `diced`, one peeled piece. */
export function draw(brush, { diced = false }) {
  const outline = diced
    ? { radius: 27, squareness: 4.5, wobble: 0.07 }
    : { radiusX: 76, radiusY: 68 };
  brush.blob({ ...outline, rest: 0.6, gloss: 0.75, translucency: 0.9 }, (pixel) => {
    pixel.height = 5 + 9 * bevel(pixel.inset, 6) + pixel.along * 2;
    if (diced) return shadeFlesh(pixel, 0.74 + pixel.along * 0.36, pixel.across * 0.34);
    shadeFlesh(pixel, pixel.along, pixel.across);
    pixel.color = mix(pixel.color, 0x7c5828, ease(6, 4, pixel.inset));
  });
}
