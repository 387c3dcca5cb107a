import { paintFootShadow, rounded } from "../forms/standing.js";
import { mix, ramp } from "../paint/color.js";
import { bearingOf, bell, bevel, distance, dome, ease, fraction, TURN } from "../paint/curves.js";
import { noise, noiseAt } from "../paint/noise.js";
import { line } from "../paint/paths.js";
import { part } from "../scene/part.js";

const KIWI_FLESH = [0xf8f8cc, 0xf0f4b4, 0x6c9c18, 0x98cc34, 0xa4d440, 0x7cbc28];
const KIWI_RAYS = 26;

/** Shades the flesh at a point given in shares of the fruit's radius. */
function shadeKiwi(pixel, x, y) {
  const radial = distance(x, y);
  const ray = (bearingOf(x, y) / TURN) * KIWI_RAYS;
  const offRay = Math.abs(fraction(ray) - 0.5);
  const offRing = Math.abs(radial - 0.45 - 0.06 * noiseAt(Math.floor(ray) * 3.3, pixel.seed));
  const seed = ease(1.1, 0.8, distance(offRay / 0.27, (offRing - 0.06) / 0.048));
  const streak = ease(0.3, 0.5, offRay) * bell(radial - 0.5, 0.32);
  pixel.color = mix(mix(ramp(KIWI_FLESH, radial), KIWI_FLESH[1], streak * 0.55), 0x1c160c, seed);
}

/** A half with its skin on or, when `diced`, one peeled piece. */
export const kiwi = part({ depicts: ["kiwi"], vary: 0.08 }, (brush, { diced = false }) => {
  const outline = diced
    ? { radius: 27, squareness: 4.5, wobble: 0.07 }
    : { radiusX: 76, radiusY: 68 };
  brush.blob({ ...outline, rest: 0.6, gloss: 0.75, translucency: 0.9 }, (pixel) => {
    pixel.height = 5 + 9 * bevel(pixel.inset, 6) + pixel.along * 2;
    if (diced) return shadeKiwi(pixel, 0.74 + pixel.along * 0.36, pixel.across * 0.34);
    shadeKiwi(pixel, pixel.along, pixel.across);
    pixel.color = mix(pixel.color, 0x7c5828, ease(6, 4, pixel.inset));
  });
});

const MANGO_FLESH = [0xe87c08, 0xfcae18, 0xffd04a];
const MANGO_PITCH = 31;

/** A cheek, scored and pushed inside out. */
export const mango = part({ depicts: ["mango"] }, (brush) => {
  const shape = { radiusX: 128, radiusY: 96, gloss: 0.6, translucency: 0.8 };
  const level = brush.blob(shape, (pixel) => {
    pixel.height = 6 + 22 * dome(pixel.radial);
    pixel.color =
      pixel.inset < 9
        ? ramp([0x6c9c28, 0xe8a020, 0xd03420], ease(-1, 0.6, pixel.along))
        : MANGO_FLESH[0];
  });
  for (let row = -2; row <= 2; row++) {
    for (let column = -4 + Math.abs(row % 2); column <= 4; column += 2) {
      const fromCenter = distance(column / 4, row / 3);
      if (fromCenter > 0.9) continue;
      const cube = {
        x: column * MANGO_PITCH,
        y: row * MANGO_PITCH,
        angle: Math.PI / 4,
        radius: 19.5,
        corner: 5,
      };
      brush.blob(
        { ...cube, level, lift: 12 + 24 * dome(fromCenter), gloss: 0.8, translucency: 0.9 },
        (pixel) => {
          pixel.height = 6 * bevel(pixel.inset, 6);
          pixel.color = ramp(MANGO_FLESH, 0.85 - pixel.radial * 0.25 + noise(pixel, 20, 4) * 0.08);
        },
      );
    }
  }
});

/** A seeded half, with a hollow about 130 by 60 in radius for a filling. */
export const papayaHalf = part({ depicts: ["papaya"] }, (brush) => {
  const taper = (along) => 1.03 - 0.3 * ease(-0.3, 0.8, along);
  const outline = { radiusX: 240, radiusY: 130, squareness: 2.15, taper };
  brush.blob({ ...outline, gloss: 0.65, translucency: 0.8 }, (pixel) => {
    const tone = pixel.radial ** 2 + noise(pixel, 30) * 0.06;
    const flesh = ramp([0xe04814, 0xf8682c, 0xfc8434, 0xfcc050], tone);
    pixel.height = 10 + 8 * bevel(pixel.inset, 6) + 24 * ease(0.4, 0.64, pixel.radial);
    pixel.color = mix(flesh, 0x6c9c24, ease(9, 5, pixel.inset));
  });
});

const TIERS = [
  { length: 230, leans: [-0.16, 0.18, 0] },
  { length: 175, leans: [-0.5, 0.5, -0.2, 0.16] },
  { length: 115, leans: [-0.95, 0.95, -0.5, 0.45, 0] },
];

function paintCrown(brush, level) {
  const radius = (along) => 1 + 17 * (1 - along ** 2);
  TIERS.forEach(({ length, leans }, tier) => {
    for (const lean of leans) {
      const leaf = {
        x: length / 2,
        path: line({ length, bow: -lean * 24 }),
        radius,
        level,
        lift: tier * 3,
      };
      brush.at({ angle: lean - TURN / 4 }).tube(leaf, (pixel) => {
        pixel.height = 2 + 2 * pixel.radial - Math.abs(lean);
        const tone = 0.2 + pixel.along * 0.6 - pixel.across * 0.2;
        pixel.color = ramp([0x1c4c24, 0x3c8438, 0x8cbc5c], tone);
      });
    }
  });
}

/** Standing upright, seen from the side. */
export const wholePineapple = part({ depicts: ["pineapple"] }, (brush) => {
  const level = brush.levelAt() + 2;
  paintFootShadow(brush, { y: 140, radius: 105 });
  paintCrown(brush.at({ y: -130 }), level);
  const shape = { radiusX: 112, radiusY: 150, squareness: 2.6, level, lift: 6, translucency: 0.6 };
  brush.blob(shape, (pixel) => {
    const around = Math.asin(pixel.along * 0.93) * 2.1;
    const [rising, falling] = [around, -around].map((turn) =>
      Math.abs(fraction(pixel.y / 50 + turn) - 0.5),
    );
    const fromEye = 2 * Math.max(rising, falling);
    pixel.height = 6 * bevel(pixel.inset, 20) + 4 * (1 - fromEye ** 2);
    const scale = ramp([0x70400c, 0xf8c440, 0xf0ac24, 0xd08c18, 0x64581c], fromEye);
    pixel.color = rounded(mix(scale, 0x6c8c28, ease(0, -1.2, pixel.across) * 0.45), pixel.along);
  });
});
