import { mix, ramp } from "../paint/color.js";
import { bevel, distance, ease, fraction } from "../paint/curves.js";
import { noise } from "../paint/noise.js";

export const depicts = ["green cabbage"];

const LEAVES = [0xf8f0b8, 0xecf0b0, 0xcce28c, 0x5ca034];

/** The cut face, with its core at the bottom. */
export function draw(brush) {
  brush.blob(
    { radiusX: 150, radiusY: 140, wobble: 0.03, wobbleRate: 2, gloss: 0.4, translucency: 0.8 },
    (pixel) => {
      const fromHeart = distance(pixel.along, pixel.across - 0.25 * (1 - pixel.radial));
      const crinkle =
        (noise(pixel, 17) * 0.4 + noise(pixel, 50) * 0.6) * ease(1.1, 0.6, pixel.radial);
      const core = ease(
        0,
        0.05,
        0.24 * Math.sqrt(Math.max(0, pixel.across - 0.05)) - Math.abs(pixel.along),
      );
      const gap = ease(0.22, 0.04, Math.abs(fraction(fromHeart * 9 + crinkle) - 0.5)) * (1 - core);
      pixel.height = 18 * bevel(pixel.inset, 14) - gap * 1.6;
      pixel.color = mix(mix(ramp(LEAVES, pixel.radial ** 2), 0x7c9c38, gap * 0.5), 0xfaf8dc, core);
    },
  );
}
