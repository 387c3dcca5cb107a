import { ramp } from "../paint/color.js";
import { bevel, distance, ease, fraction } from "../paint/curves.js";
import { clouds, noise } from "../paint/noise.js";

export const depicts = ["potato"];

const BAKED = [0xfdf0c2, 0xf8dc8c, 0xe8ac46, 0xbc6c1e, 0x7a3a10];

/** A baked lid of mash over its area, forked in a herringbone, with one corner served. */
export function draw(brush, { area }) {
  const { radiusX, radiusY } = area.outline;
  brush.blob(
    {
      ...area.outline,
      rough: 12,
      roughScale: 60,
      level: area.level,
      gloss: 0.4,
      translucency: 0.85,
    },
    (pixel) => {
      const lumps = clouds(pixel, 40);
      const fromServed =
        distance((pixel.x - radiusX * 0.68) * 0.85, pixel.y - radiusY * 0.66) -
        radiusY * 0.8 +
        clouds(pixel, 120) * 26;
      const inset = Math.min(pixel.inset, fromServed);
      const fromSeam = Math.abs(fraction((pixel.x + noise(pixel, 170) * 22) / 290) - 0.5) * 290;
      const tines = Math.sin((pixel.y + fromSeam * 0.7 + noise(pixel, 110) * 13 + lumps * 3) / 5.2);
      const ridge = tines * ease(8, 30, inset) * (0.8 + noise(pixel, 70) * 0.35);
      const swell = clouds(pixel, 170);
      pixel.opacity = inset;
      pixel.height = 10 + 28 * bevel(inset, 30) + ridge * 3.6 + swell * 7 + lumps * 1.6;
      const toast = ease(-0.3, 1, ridge) * (0.5 + swell * 0.45 + lumps * 0.25);
      pixel.color = ramp(
        BAKED,
        0.1 +
          (0.14 + toast + swell * 0.16 + ease(26, 0, pixel.inset) * 0.4) * ease(14, 40, fromServed),
      );
    },
  );
}
