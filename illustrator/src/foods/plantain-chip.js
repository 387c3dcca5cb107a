import { brown } from "../forms/cooking.js";
import { mix, ramp } from "../paint/color.js";
import { bell, bevel, ease } from "../paint/curves.js";
import { cells, clouds, noise, noiseAt } from "../paint/noise.js";

export const depicts = ["plantain"];
export const defaults = { vary: 0.1 };

const GOLDS = [0xe8a828, 0xf6cc4c, 0xfbe284];

/** A slanted slice with a ring of dark seeds. */
export function draw(brush) {
  const curl = brush.random.between(2, 9);
  brush.blob(
    { radiusX: 92, radiusY: 48, wobble: 0.04, rest: 0.92, gloss: 0.4, translucency: 0.6 },
    (pixel) => {
      const heart = bell(pixel.radial - 0.26, 0.12) * ease(-0.7, 0.3, Math.cos(pixel.bearing * 6));
      const seed = ease(0.45, 0.25, cells(pixel, 8, 5).fromCenter) * ease(0.3, 0.7, heart);
      const ray = noiseAt(pixel.bearing * 6, pixel.seed + pixel.radial);
      pixel.height =
        2 + 3 * bevel(pixel.inset, 3) + curl * pixel.along ** 2 + clouds(pixel, 30) * 1.1;
      pixel.color = mix(
        ramp(GOLDS, 0.62 + ray * 0.14 + noise(pixel, 4) * 0.1 - heart * 0.55),
        0x5c3414,
        seed * 0.85,
      );
      brown(pixel, 0.36 * ease(0.65, 1.15, pixel.radial + clouds(pixel, 50) * 0.4));
    },
  );
}
