import { COOKED_EGG, studs } from "../forms/baking.js";
import { paintLeaf } from "../forms/leaves.js";
import { mix, ramp } from "../paint/color.js";
import { bell, bevel, dome, ease } from "../paint/curves.js";
import { clouds, noise, noiseAt } from "../paint/noise.js";
import { polar, trace } from "../paint/paths.js";
import { part } from "../scene/part.js";

/** One soft fold, rippled where the spatula pushed it. */
export const scrambledEgg = part({ depicts: ["egg"], vary: 0.25 }, (brush) => {
  const tone = brush.random.between(0.2, 0.36);
  const outline = { radiusX: 76, radiusY: 54, wobble: 0.15, wobbleRate: 1.1, ragged: 0.02 };
  brush.blob({ ...outline, rest: 0.55, gloss: 0.7, translucency: 1 }, (pixel) => {
    const curved = pixel.y + pixel.x ** 2 / 190 + noise(pixel, 46) * 6;
    const ripple = noiseAt(pixel.x / 150 + pixel.seed, curved / 34);
    const curd = clouds(pixel, 26);
    pixel.height =
      5 + 10 * bevel(pixel.inset, 14) + 16 * dome(pixel.radial) + ripple * 4 + curd * 1.8;
    pixel.color = ramp(COOKED_EGG, tone - ripple * 0.13 - curd * 0.08);
  });
});

const WISP = [0xfad04c, 0xfee88e, 0xfffae0];
const RIBBONS = 64;

/** Wisps of beaten egg that follow the stirring around their area. */
export const eggRibbons = part({ depicts: ["egg"] }, (brush, { area }) => {
  const { random } = brush;
  for (let ribbon = 1; ribbon <= RIBBONS; ribbon++) {
    const orbit = area.outline.radiusY * 0.88 * Math.sqrt(ribbon / RIBBONS);
    const start = ribbon * 2.4;
    const sweep = random.between(130, 280) / orbit;
    const width = random.between(11, 28);
    const path = trace(30, (share) =>
      polar(start + share * sweep, orbit * (1 - 0.2 * share) + 11 * noiseAt(share * 2.6, start)),
    );
    const radius = (along) => 3 + width * dome(along * 2 - 1) ** 2;
    brush.tube({ path, radius, coat: true, gloss: 0.6, translucency: 0.95 }, (pixel) => {
      const body = pixel.inset - 5 + clouds(pixel, 34, 13) * 9;
      pixel.opacity = ease(0, 4, body) * ease(0, 2, pixel.inset) * 0.92;
      pixel.height = ease(0, 8, body) * ease(0, 4, pixel.inset) * (2.6 + noise(pixel, 30, 8));
      pixel.color = ramp(WISP, 0.6 + noise(pixel, 70, 12) * 0.5);
    });
  }
});

/** Beaten eggs or a batter that fills its area, puffed and browned at the rim. */
export const bakedCustard = part({ depicts: ["egg"] }, (brush, { area, colors = COOKED_EGG }) => {
  const shape = { ...area.outline, level: area.level, wobble: 0.01, wobbleRate: 4 };
  brush.blob({ ...shape, gloss: 0.45, translucency: 0.75 }, (pixel) => {
    const swell = clouds(pixel, 85);
    const freckle = clouds(pixel, 16);
    const rim = bell(pixel.inset - 18 + swell * 16, 30);
    pixel.height = 8 * bevel(pixel.inset, 12) + rim * 10 + swell * 3.5 + freckle * 0.4;
    pixel.color = ramp(
      colors,
      0.18 +
        ease(0, 0.9, swell + freckle * 0.3) * 0.36 +
        rim * (0.5 + freckle * 0.15) +
        noise(pixel, 40) * 0.06,
    );
  });
});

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
export const rolledOmelet = part({ depicts: ["egg"], of: ["spinach", "chives"] }, (brush) => {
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
});
