import { paintSlab, sliceOutline } from "../forms/slab.js";
import { mix, ramp } from "../paint/color.js";
import { bevel, distance, ease, radians } from "../paint/curves.js";
import { cells, clouds, noise, noiseAt } from "../paint/noise.js";
import { part } from "../scene/part.js";

const RADIUS = 300;
const TILT = 0.74;

const CARROT_CAKE = {
  depth: 165,
  frosting: [0xfffaec, 0xf8ebcc, 0xe8d0a0],
  sponge: [0xdcac6c, 0xb47a40, 0x7c4822],
  isFrosted: (share) => share < 0.26,
  shadeMixIns(pixel, isCut) {
    const carrot = noiseAt(pixel.x / 48, (pixel.y + noise(pixel, 60) * 12) / 15);
    const fruit = cells(pixel, 56, 44, clouds(pixel, 13) * 0.05);
    const raisin = isCut && fruit.shade > 0.3 ? ease(0.25, 0.2, fruit.fromCenter) : 0;
    pixel.height += raisin * 2;
    pixel.color = mix(pixel.color, 0xff8418, ease(0.45, 0.6, carrot) * (isCut ? 1 : 0.55));
    pixel.color = mix(pixel.color, 0x42180f, raisin);
  },
};

const CHOCOLATE_CAKE = {
  depth: 215,
  frosting: [0x86482a, 0x60301c, 0x401c10],
  sponge: [0x58301e, 0x301810, 0x1c0c08],
  isCovered: true,
  isFrosted: (share) => share < 0.11 || Math.abs(share - 0.55) < 0.07,
};

function shadeSwirl(pixel, frosting) {
  const y = pixel.y / TILT;
  const fromCenter = distance(pixel.x, y);
  const winding = fromCenter / 10 + Math.atan2(y, pixel.x) + noise(pixel, 150) * 1.6;
  const swirl = Math.sin(winding) * ease(0, 40, fromCenter);
  pixel.height += (8 + swirl * 4) * bevel(pixel.inset, 14);
  pixel.color = ramp(frosting, 0.25 - swirl * 0.2);
  pixel.gloss = 0.45;
}

function shadeCoveredSide(pixel, share, frosting) {
  const around = pixel.x / RADIUS;
  const stroke = Math.sin(share * 22 + noise(pixel, 160) * 2.2);
  pixel.height += stroke * 2.6 * ease(0, 0.1, share);
  pixel.color = ramp(frosting, 0.42 + around * 0.16 + share * 0.2 - stroke * 0.14);
  pixel.gloss = 0.6;
}

/** So many degrees (`span`) of a frosted round cake, centered on the direction `toward`. */
function paintCake(brush, { toward, span, depth, frosting, sponge, ...cake }) {
  const side = (pixel, share) => {
    const isCut = distance(pixel.x, (pixel.y - share * depth) / TILT) < RADIUS - 1;
    const sag = noiseAt(pixel.x / 60, pixel.seed) * (isCut ? 0.025 : 0.06);
    if (cake.isCovered && !isCut) return shadeCoveredSide(pixel, share, frosting);
    if (cake.isFrosted(share - sag)) {
      pixel.color = ramp(frosting, 0.2 + noise(pixel, 70, 14) * 0.15);
      pixel.translucency = 0.45;
      return;
    }
    const crumb = clouds(pixel, 13);
    pixel.height += crumb * 1.3 - 3;
    pixel.color = ramp(sponge, (isCut ? 0.3 : 0.62) + crumb * 0.35);
    cake.shadeMixIns?.(pixel, isCut);
  };
  const slice = { radius: RADIUS, toward: radians(toward), span: radians(span), tilt: TILT };
  const slab = { insetAt: sliceOutline(slice), reach: RADIUS + 2, depth };
  paintSlab(brush, slab, { top: (pixel) => shadeSwirl(pixel, frosting), side });
}

export const carrotCake = part({ depicts: ["carrot"], ...CARROT_CAKE }, paintCake);
export const chocolateCake = part({ depicts: ["cocoa powder"], ...CHOCOLATE_CAKE }, paintCake);
