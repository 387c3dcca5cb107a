import { shadeSeared } from "../forms/meat.js";
import { ramp } from "../paint/color.js";
import { bell, bevel, distance, dome, ease } from "../paint/curves.js";
import { cells, clouds, noise } from "../paint/noise.js";
import { line } from "../paint/paths.js";

export const depicts = ["duck leg"];

const CRISP = [0xf0bc68, 0xcc7428, 0x9a4014, 0x62220c, 0x361206];

/** A broad thigh under pricked mahogany skin, which has drawn back from a long, thin bone. */
export function draw(brush) {
  const level = brush.levelUnder({ radiusX: 130, radiusY: 90, rest: 0.85 });
  const bone = {
    x: 176,
    y: 8,
    angle: 0.1,
    path: line({ length: 96 }),
    radius: (along) => 10 + 8 * ease(0.7, 1, along),
  };
  brush.tube({ ...bone, level, lift: 16, gloss: 0.5, translucency: 0.4 }, (pixel) => {
    pixel.color = ramp(
      [0x6e3414, 0xe8cc9c, 0xf2e0b8, 0xb87438],
      pixel.along * 0.85 + clouds(pixel, 16) * 0.12,
    );
  });
  const taper = (along) => 1.05 - 0.74 * ease(-0.1, 0.8, along);
  brush.blob(
    {
      x: 22,
      radiusX: 140,
      radiusY: 98,
      squareness: 2.6,
      taper,
      wobble: 0.06,
      level,
      gloss: 0.72,
      translucency: 0.4,
    },
    (pixel) => {
      const prick = ease(0.26, 0.08, cells(pixel, 13).fromCenter);
      const joint =
        bell(distance(pixel.x - 40, (pixel.y - 46) * 1.7) - 104, 8) * ease(60, 0, pixel.x);
      const skin = ease(9, 12, pixel.inset + noise(pixel, 50) * 8);
      const fiber = noise(pixel, 26, 4) * (1 - skin);
      pixel.height =
        6 +
        14 * bevel(pixel.inset, 12) +
        36 * dome(pixel.radial) * taper(pixel.along) +
        skin * 4 -
        joint * 3.5 -
        prick * 0.7 +
        fiber;
      shadeSeared(
        pixel,
        CRISP,
        0.26 +
          dome(pixel.radial) * 0.2 +
          joint * 0.16 +
          prick * 0.14 +
          (1 - skin) * 0.36 +
          fiber * 0.2,
      );
    },
  );
}
