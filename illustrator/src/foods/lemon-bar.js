import { shadeCrust } from "../forms/baking.js";
import { paintSlab } from "../forms/slab.js";
import { ramp } from "../paint/color.js";
import { bevel, ease } from "../paint/curves.js";
import { clouds, noise, noiseAt } from "../paint/noise.js";

export const depicts = ["lemon"];

const CURD = [0xfff08a, 0xfedc36, 0xf4be16];
const HALF_WIDTH = 112;
const TILT = 0.8;

/** A square of curd on a thick crust, with one corner forward so that two sides show. */
export function draw(brush) {
  const twist = brush.random.between(0.22, 0.42);
  const [cosine, sine] = [Math.cos(twist), Math.sin(twist)];
  const insetAt = (x, y) =>
    HALF_WIDTH +
    noiseAt(x / 40, y / 40) * 0.8 -
    Math.max(Math.abs(x * cosine + (y / TILT) * sine), Math.abs((y / TILT) * cosine - x * sine));
  paintSlab(
    brush,
    { insetAt, reach: 160, depth: 74 },
    {
      top(pixel) {
        const zest = ease(0.7, 0.9, noise(pixel, 9, 5));
        pixel.height += 5 * bevel(pixel.inset, 9) + noise(pixel, 70) * 1.3;
        pixel.color = ramp(
          CURD,
          0.2 + ease(0, 12, pixel.inset) * 0.3 + clouds(pixel, 90) * 0.15 + zest * 0.5,
        );
        pixel.gloss = 0.9;
      },
      side(pixel, share) {
        if (share + noise(pixel, 20) * 0.03 > 0.55) {
          shadeCrust(pixel, { tone: share * 0.7 - 0.22 + noise(pixel, 8) * 0.1 });
          return;
        }
        pixel.color = ramp(CURD, 0.65 + share * 0.5 + noise(pixel, 8, 50) * 0.08);
        pixel.gloss = 0.7;
      },
    },
  );
}
