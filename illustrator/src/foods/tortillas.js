import { ramp } from "../paint/color.js";
import { bevel, ease } from "../paint/curves.js";
import { cells, clouds, noise } from "../paint/noise.js";
import { polar } from "../paint/paths.js";
import { part } from "../scene/part.js";
import { dice } from "./chunks-and-dice.js";
import { groundMeat } from "./ground-meat.js";
import { shred } from "./sticks-and-shreds.js";

const GRIDDLED = [0xfcf2d8, 0xf2d8a0, 0xd89c4c, 0x9a5420, 0x542a12];
const ROUND = { radius: 260, wobble: 0.022, wobbleRate: 1.6, ragged: 0.004, translucency: 0.55 };

function shadeBlisters(pixel) {
  const mottle = clouds(pixel, 22);
  const { fromCenter, shade } = cells(pixel, 74, 62, mottle * 0.12);
  const blister = ease(0.12 + shade * 0.36, 0, fromCenter);
  const freckle = ease(0.45, 0.9, noise(pixel, 13) + noise(pixel, 110) * 0.25);
  pixel.height = 4 + 5 * bevel(pixel.inset, 6) + noise(pixel, 130) * 3 + blister * 3 + mottle * 0.3;
  pixel.color = ramp(
    GRIDDLED,
    0.13 +
      clouds(pixel, 120) * 0.12 +
      blister * (0.35 + shade * 0.5 + mottle * 0.2) +
      freckle * 0.25,
  );
}

/** The half of a tortilla that lies above its fold, along the x axis. */
function paintHalf(brush, half) {
  brush.blob({ ...ROUND, ...half }, (pixel) => {
    const fromFold = 14 * (1 - pixel.along ** 2) - pixel.y;
    pixel.opacity = fromFold;
    if (fromFold <= 0) return;
    shadeBlisters(pixel);
    pixel.height += half.lift * bevel(fromFold, 28) * (0.3 + ease(170, 30, fromFold));
  });
}

/** A soft, blistered round, lying flat or `folded` over. */
export const griddledTortilla = part({ depicts: ["cassava flour"] }, (brush, { folded }) => {
  if (!folded) return brush.blob({ ...ROUND, rest: 1, lift: 3 }, shadeBlisters);
  const level = brush.levelUnder({ radius: ROUND.radius, rest: 1 });
  paintHalf(brush, { level, lift: 4 });
  paintHalf(brush, { level, lift: 17, radiusY: 222 });
});

// Each is strewn along the open edge, between two distances from the middle of the fold.
const TACO_FILLINGS = [
  { food: shred, count: 44, band: [236, 258], color: 0x78bc3c, length: 64, width: 20 },
  { food: groundMeat, count: 130, band: [140, 226], color: 0xa85424 },
  { food: shred, count: 12, band: [235, 252], color: 0xb4dc68, length: 64, width: 12 },
  { food: dice, count: 6, band: [215, 240], size: 0.9, color: 0xc8dc60, skin: 0x6ca430 },
  { food: dice, count: 9, band: [212, 250], size: 0.8, color: 0xe8381c },
];

/** A tortilla folded over its filling, which shows along the top. */
export const taco = part(
  { depicts: ["ground beef"], of: ["lettuce", "tomato", "avocado"] },
  (brush) => {
    const { random } = brush;
    const level = brush.at({ y: -110 }).levelUnder({ radiusX: 250, radiusY: 190, rest: 0.97 });
    paintHalf(brush, { level, lift: 4, radiusY: 300 });
    for (const { food, count, band, size, ...look } of TACO_FILLINGS) {
      for (let piece = 0.5; piece < count; piece++) {
        const { x, y } = polar(-0.3 - (2.54 * piece) / count, random.between(...band));
        food.draw(brush.at({ x: x * 0.92, y, size, angle: random.angle() }), look);
      }
    }
    const over = brush.at({ y: -180 }).levelUnder({ radiusX: 150, radiusY: 30, rest: 0.6 });
    paintHalf(brush, { level: over - 14, lift: 17, radiusY: 156, replace: true });
  },
);
