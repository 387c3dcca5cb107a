import { SEARED_RED_MEAT, shadeSeared } from "../forms/meat.js";
import { bevel, ease } from "../paint/curves.js";
import { clouds, noise } from "../paint/noise.js";

export const defaults = { vary: 0.12 };

/** A strip of meat, curled by a hot pan. `colors` run from pale to dark. */
export function draw(brush, { colors = SEARED_RED_MEAT, length = 170, width = 66, char = 0 }) {
  const curl = brush.random.within(0.5);
  const twist = brush.random.angle();
  brush.blob({ radiusX: length / 2, radiusY: width, corner: 1, rest: 0.65 }, (pixel) => {
    const across = pixel.across * 2 + curl * (pixel.along ** 2 * 2 - 1) + noise(pixel, 46) * 0.16;
    const inset = ((1 - Math.cbrt(Math.abs(across) ** 3 + (pixel.along * 1.04) ** 6)) * width) / 2;
    pixel.opacity = inset;
    pixel.height =
      8 + 13 * bevel(inset, 13) + Math.sin(pixel.along * 2.6 + twist) * (4 + across * 4);
    shadeSeared(
      pixel,
      colors,
      0.36 +
        noise(pixel, 9, 40) * 0.08 +
        ease(12, 0, inset + noise(pixel, 40) * 9) * 0.28 +
        char * ease(0, 0.5, clouds(pixel, 40)),
    );
    pixel.gloss = 0.88;
  });
}
