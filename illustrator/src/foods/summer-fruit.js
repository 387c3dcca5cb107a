import { paintStain } from "../forms/baking.js";
import { paintSeed } from "../forms/specks.js";
import { mix, ramp } from "../paint/color.js";
import { bell, bevel, distance, dome, ease } from "../paint/curves.js";
import { clouds, noise } from "../paint/noise.js";
import { line, polar } from "../paint/paths.js";
import { part } from "../scene/part.js";

const CHERRY_SKIN = [0xb0182e, 0x740c22, 0x3c0614];

/** A dark cherry on its stem or, when `baked`, pitted and sunk in a ring of its juice. */
export const cherry = part({ depicts: ["cherry"], vary: 0.1 }, (brush, { baked = false }) => {
  if (baked) paintStain(brush, { radius: 54, color: 0xb03458 });
  const ripeness = brush.random.between(0.05, 0.4);
  const plumpness = baked ? 20 : 32;
  const outline = { radiusX: 34, radiusY: 36, wobble: baked ? 0.07 : 0.02 };
  brush.blob({ ...outline, gloss: 1, translucency: 0.5 }, (pixel) => {
    const hollow = baked ? 0 : bell(distance(pixel.x - 17, pixel.y), 8);
    pixel.height = 1 + plumpness * dome(pixel.radial) - hollow * 6 + noise(pixel, 30) * 0.6;
    pixel.color = ramp(CHERRY_SKIN, ripeness + pixel.radial ** 2 * 0.45 + hollow * 0.5);
  });
  if (baked) return;
  const stem = { x: 67, path: line({ length: 100, bow: 12 }), radius: 2.8 };
  brush.tube({ ...stem, stiffness: 30, lift: 2 }, (pixel) => {
    pixel.color = ramp([0x7c9c34, 0x6c8c2c, 0x6a4a22], pixel.along);
  });
});

export const pomegranateSeed = part(
  { depicts: ["pomegranate seed"], vary: 0.14, evenness: 2 },
  (brush) => {
    const outline = {
      radiusX: 14,
      radiusY: 10.5,
      squareness: 2.4,
      taper: (along) => 0.95 - 0.25 * along,
    };
    brush.blob({ ...outline, gloss: 1, translucency: 0.8 }, (pixel) => {
      pixel.height = 2 + 10 * dome(pixel.radial);
      const tone = 0.4 + pixel.along * 0.25 + ease(0.6, 1, pixel.along) * 0.4;
      pixel.color = ramp([0x940820, 0xcc1432, 0xf0707c], tone);
    });
  },
);

const WEDGE_LENGTH = 220;
const RIND = [0xf8a090, 0xf4f8d4, 0xc4e08c, 0x2c7c30, 0x1c5c28];

/** A triangle that points up, with the soft, pale pips of a seedless melon. */
export const watermelonWedge = part({ depicts: ["watermelon"] }, (brush) => {
  const tip = brush.at({ y: -WEDGE_LENGTH * 0.6 });
  const level = brush.levelUnder({ radius: WEDGE_LENGTH * 0.4, rest: 1 });
  tip.blob({ radius: WEDGE_LENGTH, level, gloss: 0.5, translucency: 0.9 }, (pixel) => {
    const inset = Math.min(pixel.inset, pixel.y * 0.5 - distance(pixel.x, 6) * 0.87);
    pixel.opacity = inset;
    if (inset <= 0) return;
    pixel.height = 4 + 9 * bevel(inset, 7) + noise(pixel, 5) * 0.3;
    const flesh = ramp([0xe42c3c, 0xfc6c68], 0.15 + pixel.radial * 0.4 + clouds(pixel, 14) * 0.3);
    pixel.color = mix(flesh, ramp(RIND, 1 - pixel.inset / 36), ease(44, 32, pixel.inset));
  });
  for (const [angle, reach] of [
    [1.3, 142],
    [1.57, 150],
    [1.84, 140],
    [1.42, 100],
    [1.74, 96],
  ]) {
    paintSeed(tip.at({ ...polar(angle, reach), angle: angle + Math.PI }), {
      length: 12,
      width: 6,
      color: 0xfcd0b0,
    });
  }
});
