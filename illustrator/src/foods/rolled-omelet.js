import { COOKED_EGG, studs } from "../forms/baking.js";
import { paintLeaf } from "../forms/leaves.js";
import { mix, ramp } from "../paint/color.js";
import { bevel, dome, ease } from "../paint/curves.js";
import { clouds, noise } from "../paint/noise.js";

export const depicts = ["egg"];
export const defaults = { of: ["spinach", "chives"] };

const HALF_WIDTH = 190;
const ROUND = { radius: 335, wobble: 0.02, wobbleRate: 3, gloss: 0.55, translucency: 0.8 };
const WILTED = [0x1c4c12, 0x347a20, 0x74b044];
// Each flap is the rim of the round, turned in until it passes the middle by `overlap`.
const FLAPS = [
  { side: 1, overlap: 10, lift: 26 },
  { side: -1, overlap: 75, lift: 42 },
];

function shadeEgg(pixel, fromRim) {
  const curd = clouds(pixel, 70, 46);
  const lace = ease(-0.2, 0.8, clouds(pixel, 150) + clouds(pixel, 18) * 0.5);
  const chive = ease(0.76, 0.84, noise(pixel, 17, 11));
  pixel.height += curd * 2.2;
  pixel.color = mix(
    ramp(COOKED_EGG, 0.2 + curd * 0.1 + lace * 0.34 + ease(14, 0, fromRim) * 0.3),
    0x5a962c,
    chive * 0.8,
  );
}

/** An omelet with both sides folded in, over spinach that shows at its ends. */
export function draw(brush) {
  const level = brush.blob({ ...ROUND, rest: 0.5 }, (pixel) => {
    pixel.opacity = HALF_WIDTH - 8 - 34 * pixel.along ** 2 - Math.abs(pixel.y);
    pixel.height = 10 + 8 * bevel(pixel.inset, 12);
    shadeEgg(pixel, pixel.inset);
  });
  for (const x of [-215, 215]) {
    for (const leaf of studs(brush.at({ x }), { count: 20, radiusX: 92, radiusY: 104 }))
      paintLeaf(leaf, { colors: WILTED, gloss: 0.8, point: 0.1, rest: 0.15 });
  }
  for (const { side, overlap, lift } of FLAPS) {
    brush.blob({ ...ROUND, level, lift }, (pixel) => {
      const fromFold = HALF_WIDTH - 34 * pixel.along ** 2 - side * pixel.y + noise(pixel, 150) * 4;
      const rim = HALF_WIDTH - (HALF_WIDTH + overlap) * dome(pixel.x / 285);
      const fromRim = side * pixel.y - rim + clouds(pixel, 60) * 9;
      pixel.opacity = Math.min(fromFold, fromRim);
      if (pixel.opacity <= 0) return;
      pixel.height = 30 * bevel(fromFold, 60) + 7 * bevel(fromRim, 12);
      shadeEgg(pixel, fromRim);
    });
  }
}
