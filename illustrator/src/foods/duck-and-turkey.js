import { shadeSeared } from "../forms/meat.js";
import { mix, ramp } from "../paint/color.js";
import { bell, bevel, distance, dome, ease, TURN } from "../paint/curves.js";
import { cells, clouds, noise } from "../paint/noise.js";
import { line } from "../paint/paths.js";
import { part } from "../scene/part.js";

const DUCK_SKIN = [0xf0bc68, 0xcc7428, 0x9a4014, 0x62220c, 0x361206];

/** A broad thigh under pricked mahogany skin, which has drawn back from a long, thin bone. */
export const duckLeg = part({ depicts: ["duck leg"] }, (brush) => {
  const level = brush.levelUnder({ radiusX: 130, radiusY: 90, rest: 0.85 });
  const bone = {
    x: 176,
    y: 8,
    angle: 0.1,
    path: line({ length: 96 }),
    radius: (along) => 10 + 8 * ease(0.7, 1, along),
  };
  brush.tube({ ...bone, level, lift: 16, gloss: 0.5, translucency: 0.4 }, (pixel) => {
    const tone = pixel.along * 0.85 + clouds(pixel, 16) * 0.12;
    pixel.color = ramp([0x6e3414, 0xe8cc9c, 0xf2e0b8, 0xb87438], tone);
  });
  const taper = (along) => 1.05 - 0.74 * ease(-0.1, 0.8, along);
  const shape = { x: 22, radiusX: 140, radiusY: 98, squareness: 2.6, taper, wobble: 0.06 };
  brush.blob({ ...shape, level, gloss: 0.72, translucency: 0.4 }, (pixel) => {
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
      DUCK_SKIN,
      0.26 +
        dome(pixel.radial) * 0.2 +
        joint * 0.16 +
        prick * 0.14 +
        (1 - skin) * 0.36 +
        fiber * 0.2,
    );
  });
});

const TURKEY = [0xf6ecd8, 0xe2cca8, 0xc4a074];
const ROASTED_EDGE = 0x9c5418;
const AVOCADO = [0x6c9c2c, 0xa4c444, 0xd0dc74];
const SHREDS = [0xf47c14, 0xfa9a2c, 0xf0701a, 0x3c8a2c, 0xcfe6a0];

function paintOpenEnd(brush, level) {
  const { random } = brush;
  brush.blob(
    {
      radiusX: 56,
      radiusY: 65,
      wobble: 0.03,
      level,
      lift: 44,
      replace: true,
      gloss: 0.5,
      translucency: 0.8,
    },
    (pixel) => {
      const coil = Math.cos(pixel.radial * 2.1 * TURN + pixel.bearing);
      const turkey = Math.max(
        ease(0.45, 0.7, coil) * ease(0.25, 0.35, pixel.radial),
        ease(0.82, 0.86, pixel.radial),
      );
      pixel.height = 6 * bevel(pixel.inset, 4) + turkey * 3 - pixel.along * 10;
      pixel.color = mix(ramp(AVOCADO, 0.45 + clouds(pixel, 16) * 0.4), TURKEY[0], turkey);
      pixel.color = mix(pixel.color, ROASTED_EDGE, ease(0.9, 0.96, pixel.radial));
    },
  );
  for (let shred = 0; shred < 18; shred++) {
    const color = SHREDS[shred % SHREDS.length];
    const side = random.within(1);
    const path = line({ length: random.between(24, 50), bow: random.within(6), steps: 6 });
    brush.tube(
      {
        x: 8,
        y: side * 24,
        angle: side * 0.6,
        path,
        radius: 4,
        level,
        lift: 54 + shred * 0.5,
        translucency: 0.8,
      },
      color,
    );
  }
}

/** A roll whose right end tips up to show the coil of filling. */
export const turkeyRollUp = part(
  { depicts: ["turkey breast"], vary: 0.03, of: ["avocado", "carrot", "cucumber"] },
  (brush) => {
    const shape = { radiusX: 84, radiusY: 63, corner: 26, rough: 3 };
    const level = brush.blob({ ...shape, gloss: 0.25, translucency: 0.3 }, (pixel) => {
      const fromSeam = pixel.y - 34 + 26 * (pixel.along + 0.2) ** 2 + noise(pixel, 40) * 4;
      const roasting = Math.max(
        ease(-58, -10, fromSeam + clouds(pixel, 22) * 14) * ease(1, -1, fromSeam),
        ease(-0.65, -1, pixel.along),
      );
      const grain = noise(pixel, 7, 34);
      pixel.height =
        8 +
        46 * dome(pixel.across * 0.97) * bevel(pixel.inset, 9) +
        ease(1, -1, fromSeam) * 4 +
        grain * 0.6;
      const tone =
        0.42 + clouds(pixel, 50) * 0.3 + grain * 0.14 + ease(0.5, 1, Math.abs(pixel.across)) * 0.2;
      const meat = ramp(TURKEY, tone);
      pixel.color = mix(meat, ROASTED_EDGE, roasting * (0.85 + clouds(pixel, 12) * 0.2));
    });
    paintOpenEnd(brush.at({ x: 66 }), level);
  },
);
