import { mix, ramp } from "../paint/color.js";
import { bell, distance, ease } from "../paint/curves.js";
import { cells, noise, noiseAt } from "../paint/noise.js";
import { polar, trace } from "../paint/paths.js";

export const depicts = ["kale"];
export const defaults = { vary: 0.16 };

const BAKED = [0x1c3a12, 0x34621c, 0x5c8c2c, 0xa4c05c];
const FINISH = { gloss: 0.42, translucency: 0.4 };

/** A blistered leaf whose frilled edge has curled up in the oven. */
export function draw(brush) {
  const { random } = brush;
  const seed = random.between(0, 99);
  const tone = random.between(0.24, 0.48);
  const reachAt = (angle) =>
    56 +
    13 * Math.cos(2 * angle) +
    17 * noiseAt(Math.cos(angle) * 1.1 + seed, Math.sin(angle) * 1.1);
  const level = brush.levelUnder({ radius: 62, rest: 0.85 });
  brush.blob({ ...FINISH, radius: 92, level }, (pixel) => {
    const inset = reachAt(pixel.bearing) - distance(pixel.x, pixel.y);
    const fromMidrib = Math.abs(pixel.y + noise(pixel, 90) * 6);
    const fromVein = Math.abs(Math.sin((pixel.x - fromMidrib) / 10 + noise(pixel, 30) * 0.4));
    const vein = Math.max(bell(fromMidrib, 1.9 - pixel.along), ease(0.18, 0, fromVein) * 0.55);
    const blister = cells(pixel, 11).fromCenter;
    pixel.opacity = inset + 2;
    pixel.height =
      8 + 10 * ease(34, 0, inset) + fromVein * 2 - blister ** 2 * 2.5 + noise(pixel, 44) * 3;
    pixel.color = ramp(BAKED, tone + vein * 0.5 - blister * 0.1);
  });
  // The edge loops back on itself, which is what makes kale curly.
  const path = trace(340, (share) => {
    const angle = (share - 0.5) * 5.7;
    const curl = angle * 16 + 3 * noiseAt(angle * 1.5, seed);
    return polar(angle + 0.055 * Math.sin(2 * curl), reachAt(angle) + 6.5 * Math.sin(curl));
  });
  brush.tube({ ...FINISH, path, radius: 4.6, level, lift: 21 }, (pixel) => {
    pixel.opacity = pixel.inset - 0.4 + noise(pixel, 4) * 1.6;
    pixel.height = pixel.height * 0.4 - pixel.across * 2 + noise(pixel, 30) * 3;
    pixel.color = ramp(BAKED, tone + 0.2 - pixel.across * 0.28);
    pixel.color = mix(pixel.color, 0x8c6a20, ease(0.1, 0.9, noise(pixel, 190)) * 0.55);
  });
}
