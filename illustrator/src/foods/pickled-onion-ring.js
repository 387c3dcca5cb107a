import { ramp } from "../paint/color.js";
import { bevel, fraction } from "../paint/curves.js";
import { noiseAt } from "../paint/noise.js";

export const depicts = ["red onion"];

const PINKS = [0x98104c, 0xe0407c, 0xf88cac, 0xfcb4c8, 0xfcc8d4];
const LAYER_WIDTH = 17;

/** A ring of one or two layers, stained pink from its purple edge inward. */
export function draw(brush) {
  const { random } = brush;
  const radiusX = random.between(62, 108);
  const width = LAYER_WIDTH * random.pick([1, 1, 2]);
  const outline = { radiusX, radiusY: radiusX * random.between(0.72, 0.95), wobble: 0.04 };
  brush.blob({ ...outline, rest: 0.92, gloss: 0.85, translucency: 1 }, (pixel) => {
    const depth = fraction(Math.max(0, pixel.inset) / LAYER_WIDTH);
    pixel.opacity = width - 1 - pixel.inset;
    pixel.height = 2 + 3 * bevel((0.5 - Math.abs(depth - 0.5)) * LAYER_WIDTH, 4) + pixel.along * 2;
    pixel.color = ramp(PINKS, depth + noiseAt(pixel.bearing * 30, pixel.seed) * 0.05);
  });
}
