import { mix, ramp } from "../paint/color.js";
import { bell, distance, dome, ease } from "../paint/curves.js";
import { clouds } from "../paint/noise.js";

export const depicts = ["blueberry"];
export const defaults = { vary: 0.11, evenness: 20 };

const SKIN = [0x23244e, 0x3e4c86, 0x7b8fc0];

export function draw(brush) {
  const crown = { x: brush.random.within(0.3), y: brush.random.within(0.3) };
  brush.blob(
    { radiusX: 21.5, radiusY: 20.6, rest: 0.5, gloss: 0.5, translucency: 0.1 },
    (pixel) => {
      const x = pixel.along - crown.x;
      const y = pixel.across - crown.y;
      const fromCrown = distance(x, y) / (1 + 0.16 * Math.cos(5 * Math.atan2(y, x)));
      pixel.height =
        7.5 +
        19 * dome(pixel.radial) +
        bell(fromCrown - 0.27, 0.07) * 1.3 -
        ease(0.25, 0.12, fromCrown) * 2.4;
      pixel.color = mix(
        ramp(SKIN, 0.52 + clouds(pixel, 15) * 0.3 - pixel.radial ** 4 * 0.25),
        0x17122c,
        ease(0.26, 0.17, fromCrown),
      );
    },
  );
}
