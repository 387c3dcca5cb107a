import { paintSeed } from "../forms/specks.js";
import { mix, ramp } from "../paint/color.js";
import { bevel, distance, ease } from "../paint/curves.js";
import { clouds, noise } from "../paint/noise.js";
import { polar } from "../paint/paths.js";

export const depicts = ["watermelon"];

const LENGTH = 220;
const RIND = [0xf8a090, 0xf4f8d4, 0xc4e08c, 0x2c7c30, 0x1c5c28];

/** A triangle that points up, with the soft, pale pips of a seedless melon. */
export function draw(brush) {
  const tip = brush.at({ y: -LENGTH * 0.6 });
  const level = brush.levelUnder({ radius: LENGTH * 0.4, rest: 1 });
  tip.blob({ radius: LENGTH, level, gloss: 0.5, translucency: 0.9 }, (pixel) => {
    const inset = Math.min(pixel.inset, pixel.y * 0.5 - distance(pixel.x, 6) * 0.87);
    pixel.opacity = inset;
    if (inset <= 0) return;
    pixel.height = 4 + 9 * bevel(inset, 7) + noise(pixel, 5) * 0.3;
    const flesh = ramp([0xe42c3c, 0xfc6c68], 0.15 + pixel.radial * 0.4 + clouds(pixel, 14) * 0.3);
    pixel.color = mix(flesh, ramp(RIND, 1 - pixel.inset / 36), ease(44, 32, pixel.inset));
  });
  for (const [angle, reach] of [
    [1.3, 142],
    [1.57, 150],
    [1.84, 140],
    [1.42, 100],
    [1.74, 96],
  ]) {
    paintSeed(tip.at({ ...polar(angle, reach), angle: angle + Math.PI }), {
      length: 12,
      width: 6,
      color: 0xfcd0b0,
    });
  }
}
