import { brown } from "../forms/cooking.js";
import { mix, ramp } from "../paint/color.js";
import { bell, bevel, ease } from "../paint/curves.js";
import { clouds, noise } from "../paint/noise.js";

export const depicts = ["apple"];
export const defaults = { vary: 0.07 };

const SKIN = 0xc82a28;
const FLESH = [0xfdf4d2, 0xf8e8b0, 0xeadc8e];

/** A cored wedge on its side, 170 long, with a broad band of red skin on its outer curve. */
export function draw(brush, { browning = 0 }) {
  const level = brush.levelUnder({ radiusX: 76, radiusY: 30, rest: 0.85 });
  brush.blob(
    { y: -38, radiusX: 88, radiusY: 74, wobble: 0.015, level, translucency: 0.75 },
    (pixel) => {
      const fromCore = pixel.y - 8 - 13 * bell(pixel.x, 30);
      const peel = ease(13, 11, pixel.inset + Math.abs(pixel.along) * 6);
      pixel.opacity = fromCore;
      pixel.height = 4 + (4 + fromCore * 0.36) * bevel(pixel.inset, 12) + noise(pixel, 4) * 0.12;
      pixel.color = ramp(
        FLESH,
        0.15 + ease(0.55, 0.9, pixel.radial) * 0.5 + bell(fromCore, 7) * 0.5,
      );
      brown(pixel, browning * (0.45 + clouds(pixel, 44, 26) * 0.5 + bell(fromCore, 9) * 0.4));
      const blush = mix(SKIN, 0xf0b040, ease(0.1, 1, noise(pixel, 40, 6)) * 0.45);
      pixel.color = mix(pixel.color, blush, peel);
      pixel.gloss = 0.5 + Math.max(peel, browning) * 0.4;
    },
  );
}
