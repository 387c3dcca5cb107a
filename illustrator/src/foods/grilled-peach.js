import { brown } from "../forms/cooking.js";
import { mix, ramp } from "../paint/color.js";
import { bevel, distance, ease, fraction } from "../paint/curves.js";
import { clouds, noise, noiseAt } from "../paint/noise.js";

export const depicts = ["peach"];
export const defaults = { vary: 0.04 };

const FLESH = [0xf48c1c, 0xfcb030, 0xffcc58];

/** A half, cut side up, with honey in its hollow. */
export function draw(brush) {
  const level = brush.blob({ x: 4, y: 9, radius: 108, rest: 0.6, translucency: 0.8 }, (pixel) => {
    pixel.height = 6 + 22 * bevel(pixel.inset, 22);
    pixel.color = ramp([0xb02424, 0xe0502c, 0xf48c38], 0.45 + clouds(pixel, 90) * 0.5);
  });
  brush.blob(
    { radius: 100, wobble: 0.025, level, lift: 27, gloss: 0.8, translucency: 0.8 },
    (pixel) => {
      const fibers = noiseAt(pixel.bearing * 11, pixel.seed + pixel.radial * 2);
      const fromPit = distance(pixel.along / (0.31 + pixel.across * 0.1), pixel.across / 0.39);
      const hollow = ease(1.05, 0.85, fromPit);
      const offBar = Math.abs(fraction((pixel.x + pixel.y) / 62) - 0.5) + noise(pixel, 8) * 0.025;
      const char = (ease(0.17, 0.08, offBar) * 0.6 + ease(0.34, 0.1, offBar) * 0.24) * (1 - hollow);
      pixel.height =
        10 * bevel(pixel.inset, 10) -
        char * 1.6 +
        fibers * 0.12 * ease(1.1, 1.6, fromPit) -
        7 * ease(1.1, 0.5, fromPit);
      pixel.color = mix(
        ramp(FLESH, 0.9 - pixel.radial ** 3 * 0.6 + fibers * 0.12),
        0xc8301c,
        ease(1.5, 0.95, fromPit + fibers * 0.12),
      );
      brown(pixel, char * (1 + clouds(pixel, 50) * 0.2) + ease(0.88, 1, pixel.radial) * 0.2);
      pixel.color = mix(
        pixel.color,
        ramp([0xe89818, 0xb84410], fromPit),
        ease(0.88, 0.75, fromPit),
      );
      pixel.gloss += hollow * 0.2;
    },
  );
}
