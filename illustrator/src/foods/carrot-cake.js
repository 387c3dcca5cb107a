import { paintSlab, sliceOutline } from "../forms/slab.js";
import { mix, ramp } from "../paint/color.js";
import { bevel, distance, ease, radians } from "../paint/curves.js";
import { cells, clouds, noise, noiseAt } from "../paint/noise.js";

export const depicts = ["carrot"];

const RADIUS = 300;
const DEPTH = 165;
const TILT = 0.74;
const FROSTING = [0xfffaec, 0xf8ebcc, 0xe8d0a0];
const SPONGE = [0xdcac6c, 0xb47a40, 0x7c4822];

function shadeFrosting(pixel) {
  const y = pixel.y / TILT;
  const fromCenter = distance(pixel.x, y);
  const swirl =
    Math.sin(fromCenter / 10 + Math.atan2(y, pixel.x) + noise(pixel, 150) * 1.6) *
    ease(0, 40, fromCenter);
  pixel.height += (8 + swirl * 4) * bevel(pixel.inset, 14);
  pixel.color = ramp(FROSTING, 0.25 - swirl * 0.2);
  pixel.gloss = 0.45;
}

function shadeSide(pixel, share) {
  const isCut = distance(pixel.x, (pixel.y - share * DEPTH) / TILT) < RADIUS - 1;
  const frosted = 0.26 + noiseAt(pixel.x / 60, pixel.seed) * (isCut ? 0.025 : 0.06) - share;
  if (frosted > 0) {
    pixel.color = ramp(FROSTING, 0.2 + noise(pixel, 70, 14) * 0.15);
    pixel.translucency = 0.45;
    return;
  }
  const crumb = clouds(pixel, 13);
  const carrot = noiseAt(pixel.x / 48, (pixel.y + noise(pixel, 60) * 12) / 15);
  const fruit = cells(pixel, 56, 44, crumb * 0.05);
  const raisin = isCut && fruit.shade > 0.3 ? ease(0.25, 0.2, fruit.fromCenter) : 0;
  pixel.height += crumb * 1.3 + raisin * 2 - 3;
  pixel.color = ramp(SPONGE, (isCut ? 0.3 : 0.62) + crumb * 0.35);
  pixel.color = mix(pixel.color, 0xff8418, ease(0.45, 0.6, carrot) * (isCut ? 1 : 0.55));
  pixel.color = mix(pixel.color, 0x42180f, raisin);
}

/** So many degrees (`span`) of a frosted round cake, centered on the direction `toward`. */
export function draw(brush, { toward, span }) {
  const slice = { radius: RADIUS, toward: radians(toward), span: radians(span), tilt: TILT };
  paintSlab(
    brush,
    { insetAt: sliceOutline(slice), reach: RADIUS + 2, depth: DEPTH },
    { top: shadeFrosting, side: shadeSide },
  );
}
