import { ramp } from "../paint/color.js";
import { bevel, distance, dome } from "../paint/curves.js";
import { noise } from "../paint/noise.js";

export const depicts = ["beet"];
export const defaults = { vary: 0.1 };

const FLESH = [0x4a0620, 0x840e38, 0xb82456];

export function draw(brush) {
  const level = brush.levelUnder({ radiusX: 66, radiusY: 32, rest: 0.8 });
  brush.blob(
    { y: -28, radiusX: 74, radiusY: 64, wobble: 0.03, level, gloss: 0.9, translucency: 0.5 },
    (pixel) => {
      const inset = Math.min(pixel.inset, pixel.y + 14 * dome(pixel.along) - 4);
      const ring = Math.sin(pixel.radial * 26 + noise(pixel, 36) * 1.5);
      pixel.opacity = inset;
      pixel.height =
        22 +
        9 * bevel(inset, 8) -
        distance(pixel.y - 10, 4) * 0.16 -
        pixel.along ** 2 * 3 +
        ring * 0.15;
      pixel.color = ramp(FLESH, 0.7 + ring * 0.17 - pixel.radial ** 4 * 0.45);
    },
  );
}
