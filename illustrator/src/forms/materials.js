import { mix, ramp } from "../paint/color.js";
import { ease } from "../paint/curves.js";
import { noise, noiseAt } from "../paint/noise.js";

export const WOODS = {
  walnut: [0x4a2a16, 0x7b4a29, 0xa8733f],
  cherry: [0x5a341b, 0x86532c, 0xa97443],
  oak: [0x96683a, 0xc0925a, 0xdcb680],
  ash: [0xa8875f, 0xcdb28c, 0xe4d2b4],
  whitewashed: [0xc4bcb0, 0xe4ded3, 0xf5f1e9],
  charred: [0x1f1b1a, 0x38312d, 0x564c45],
};

export const METALS = {
  brass: [0x54380f, 0xb98c3e, 0xf6e2a6],
  steel: [0x44484e, 0xa4a9ae, 0xf4f6f7],
  copper: [0x5a2410, 0xbc6a3c, 0xf8c8a0],
};

export function shadeWood(pixel, colors) {
  const wavy = pixel.y + 22 * noise(pixel, 420, 130);
  const grain =
    noiseAt(pixel.x / 700 + pixel.seed, wavy / 26) * 0.2 +
    noiseAt(pixel.x / 260, wavy / 4) * 0.13 +
    noise(pixel, 26, 1.3) * 0.09;
  pixel.color = ramp(colors, 0.5 + grain);
  pixel.height += grain * 0.6;
}

export function shadeMetal(pixel, colors) {
  pixel.color = ramp(colors, 0.52 + 0.46 * Math.sin(pixel.across * 2.8 + pixel.along * 2.5));
  pixel.gloss = 0.9;
}

export function shadeIron(pixel) {
  pixel.color = mix(0x242325, 0x38363a, 0.5 + noise(pixel, 2) * 0.4);
  pixel.height += noise(pixel, 2.2) * 0.13;
  pixel.gloss = 0.5;
}

/** Speckled stoneware, with bare clay or a second glaze on the lip. */
export function shadeGlaze(pixel, { color, rim, lip }) {
  const glazed =
    pixel.inset > lip * 1.5
      ? color
      : mix(color, rim, ease(lip * 1.1, lip * 0.3, pixel.inset + noise(pixel, 20) * 1.2));
  const speck = ease(0.84, 0.95, noise(pixel, 2.6));
  pixel.color =
    speck > 0 ? mix(glazed, 0x6b4c30, speck * ease(0, 0.7, noise(pixel, 11)) * 0.45) : glazed;
  pixel.gloss = 0.62;
}
