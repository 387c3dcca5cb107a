import { BAKED_GOLD } from "../forms/baking.js";
import { paintSeed } from "../forms/specks.js";
import { mix, ramp } from "../paint/color.js";
import { bell, bevel, dome, ease } from "../paint/curves.js";
import { clouds, noise, noiseAt } from "../paint/noise.js";
import { arc, line } from "../paint/paths.js";
import { part } from "../scene/part.js";

const SESAME = { evenness: 1, length: 12, width: 7, color: 0xf0dcae };

export const seed = part({ vary: 0.12, length: 20, width: 10 }, paintSeed);
export const sesameSeed = part({ depicts: ["sesame seed"], ...SESAME }, paintSeed);

const HULLS = [0x5c6e2a, 0x72802f, 0x4a5e26, 0x8e8236];

export const pumpkinSeed = part({ depicts: ["pumpkin seed"] }, (brush) =>
  paintSeed(brush, { length: 34, width: 19, color: brush.random.pick(HULLS), tip: 0xc9bb6c }),
);

const ALMOND_SKIN = [0x7c3c16, 0xb4682c, 0xd4924c];
const ALMOND_FLESH = [0xfff3d6, 0xf6d9a0, 0xdda252];
const ALMOND_OUTLINE = { radiusX: 36, radiusY: 22, taper: (along) => 0.88 - 0.34 * along };

/** A whole nut in its skin or, when `sliced`, a toasted flake. */
export const almond = part({ depicts: ["almond"], vary: 0.1 }, (brush, { sliced = false }) => {
  const toast = brush.random.between(0, 0.5);
  const shadeWhole = (pixel) => {
    const grain = noise(pixel, 46, 4.5);
    pixel.height = 3 + 14 * dome(pixel.radial) + grain * 0.5;
    pixel.color = ramp(ALMOND_SKIN, 0.7 - toast * 0.5 + grain * 0.3);
  };
  const shadeSlice = (pixel) => {
    pixel.height = 3 + 2 * bevel(pixel.inset, 2) + pixel.along * 1.5;
    pixel.color = mix(
      ramp(ALMOND_FLESH, toast + pixel.along * 0.2 + pixel.radial ** 3 * 0.25),
      ALMOND_SKIN[1],
      ease(3.4, 1.8, pixel.inset),
    );
  };
  brush.blob(
    { ...ALMOND_OUTLINE, rest: sliced ? 0.9 : 0.7, gloss: 0.4, translucency: 0.4 },
    sliced ? shadeSlice : shadeWhole,
  );
});

export const cashew = part({ depicts: ["cashew"], vary: 0.08 }, (brush, { browning = 0.4 }) => {
  const path = arc({ radiusX: 26, radiusY: 22, from: 0.1, to: 3, steps: 20 });
  const level = brush.levelUnder({ radiusX: 36, radiusY: 22 });
  const radius = (along) => 15.5 - 5 * along * along;
  brush.tube({ y: -12, path, radius, level, lift: 2, gloss: 0.5, translucency: 0.6 }, (pixel) => {
    const toast = ease(-0.5, 0.9, clouds(pixel, 36) + 0.3 - pixel.radial * 0.4);
    pixel.color = ramp(BAKED_GOLD, 0.05 + browning * (0.3 + toast));
  });
});

const PECAN_SKIN = [0x401808, 0x823a14, 0xb06026, 0xd08c48];

/** A half, with two deep furrows along it. */
export const pecan = part({ depicts: ["pecan"], vary: 0.08 }, (brush) => {
  const toast = brush.random.within(0.1);
  const outline = { radiusX: 44, radiusY: 25, squareness: 2.5, wobble: 0.035, wobbleRate: 2.5 };
  brush.blob({ ...outline, gloss: 0.55, translucency: 0.3 }, (pixel) => {
    const offCenter = Math.abs(pixel.across) + noise(pixel, 20) * 0.04;
    const furrow = bell(offCenter - 0.14 - 0.24 * dome(pixel.along), 0.11);
    const wrinkle = ease(0.2, 0.8, noise(pixel, 9, 30)) * ease(0.45, 0.9, offCenter);
    pixel.height = 9 * bevel(pixel.inset, 8) + 6 * dome(pixel.radial) - furrow * 4 - wrinkle;
    const tone = 0.7 + toast - furrow * 0.6 - wrinkle * 0.22 - bell(offCenter, 0.05) * 0.15;
    pixel.color = ramp(PECAN_SKIN, tone);
  });
});

const KERNEL = [0xcfd468, 0x9cba42, 0x6f9a2e];

/** A piece of green kernel with patches of purple skin. */
export const pistachio = part({ depicts: ["pistachio"], vary: 0.18 }, (brush) => {
  const outline = { radiusX: 14, radiusY: 8, wobble: 0.06, taper: (along) => 0.95 - 0.25 * along };
  brush.blob({ ...outline, gloss: 0.35, translucency: 0.4 }, (pixel) => {
    const skin = ease(0.25, 0.55, clouds(pixel, 26, 16) + pixel.across * 0.45);
    pixel.height = 2 + outline.radiusY * 0.75 * dome(pixel.radial);
    pixel.color = mix(ramp(KERNEL, pixel.radial), 0x86465a, skin * 0.85);
  });
});

export const walnut = part({ depicts: ["walnut"], vary: 0.1 }, (brush) => {
  const shape = { radiusX: 33, radiusY: 27, wobble: 0.09, wobbleRate: 2.5, squareness: 2.4 };
  brush.blob({ ...shape, gloss: 0.35, translucency: 0.2 }, (pixel) => {
    const lobe =
      Math.sqrt(Math.abs(noiseAt(pixel.x / 30 + pixel.seed, Math.abs(pixel.y) / 36))) *
      ease(0, 0.25, Math.abs(pixel.across));
    pixel.height = 11 * bevel(pixel.inset, 9) + lobe * 5;
    pixel.color = ramp([0x8a4c1e, 0xbc8040, 0xdcae68], lobe + 0.15);
  });
});

const TOASTING = [0xfffcf4, 0xf8e2b0, 0xdc9c48, 0xa45e22];

/** A curved shaving, white at a `browning` of 0 and brown along its edge at 1. */
export const coconutFlake = part({ depicts: ["coconut flakes"], vary: 0.2 }, (brush, look) => {
  const { browning = 0.6 } = look;
  const { random } = brush;
  const toast = browning * random.between(0.5, 1.2);
  const path = line({ length: random.between(44, 62), bow: random.between(7, 15), steps: 12 });
  const radius = (along) => 3 + 12 * dome(along * 1.8 - 0.8);
  brush.tube({ path, radius, gloss: 0.25, translucency: 0.7 }, (pixel) => {
    pixel.height = 3 + 2 * bevel(pixel.inset, 2) + 3 * pixel.across ** 2;
    const tone = toast * (0.12 + ease(-0.6, 1.1, pixel.across + noise(pixel, 30) * 0.3));
    pixel.color = ramp(TOASTING, tone);
  });
});
