import { mix, ramp } from "../paint/color.js";
import { bearingOf, bell, distance, ease } from "../paint/curves.js";
import { cells, clouds, noise, noiseAt } from "../paint/noise.js";

export const depicts = ["chicken liver"];
export const defaults = { of: "butter" };

const PATE = [0x845434, 0xb07c54, 0xd0a278];
const BUTTER = [0xecb844, 0xf8d878, 0xfdeeb4];

/** Fills its area under a seal of butter, half of which a knife has swept away. */
export function draw(brush, { area }) {
  brush.blob({ ...area.outline, level: area.level, lift: -10, translucency: 0.7 }, (pixel) => {
    const fromKnife = distance(pixel.along - 0.42, pixel.across - 0.4);
    const seal = ease(0.93, 0.945, fromKnife + cells(pixel, 60).shade * 0.08);
    const sweep = Math.abs(
      Math.sin(
        fromKnife * 9 +
          bearingOf(pixel.along - 0.42, pixel.across - 0.4) / 2 +
          noise(pixel, 150) * 0.7,
      ),
    );
    const drag = noiseAt(fromKnife * 46, pixel.seed);
    pixel.height =
      (12 - sweep * 10 * ease(0, 0.15, fromKnife) + drag * 0.3) * (1 - seal) +
      seal * (19 + noise(pixel, 90) * 0.8);
    const pate = ramp(PATE, 0.7 - sweep * 0.25 + drag * 0.06 + noise(pixel, 3) * 0.06);
    pixel.color = mix(
      pate,
      ramp(BUTTER, 0.45 + clouds(pixel, 90) * 0.25 + bell(seal - 0.5, 0.4) * 0.5),
      seal,
    );
    pixel.gloss = 0.5;
  });
}
