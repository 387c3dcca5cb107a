import { brown } from "../forms/cooking.js";
import { mix, ramp } from "../paint/color.js";
import { bell, bevel, ease } from "../paint/curves.js";
import { clouds, noise, noiseAt } from "../paint/noise.js";
import { line } from "../paint/paths.js";
import { part } from "../scene/part.js";

/** The trimmed stalks of a root, one at each of `angles`. */
function paintRootTops(brush, { angles, colors: [tip, foot], ...stalk }) {
  for (const angle of angles) {
    brush.at({ angle }).tube(stalk, (pixel) => {
      pixel.color = mix(tip, foot, pixel.along);
    });
  }
}

const ORANGES = [
  [0xffa230, 0xf27a12],
  [0xff9424, 0xe8640e],
];

export const roastedCarrot = part({ depicts: ["carrot"] }, (brush, { browning = 0.6 }) => {
  const { random } = brush;
  const colors = random.pick(ORANGES);
  const seed = random.between(0, 99);
  const path = line({ length: random.between(240, 290), bow: random.within(14) });
  const radius = (along) => 25 - 16 * along ** 1.6 + noiseAt(along * 7, seed);
  const strand = { path, radius, stiffness: 60, lift: -4, gloss: 0.7, translucency: 0.5 };
  const [level] = brush.tube(strand, (pixel) => {
    const crease = ease(0.45, 0.9, noise(pixel, 3.5, 30));
    const char = ease(0.1, 0.9, clouds(pixel, 70, 24) + ease(0.7, 1, pixel.along) * 0.6);
    pixel.height = pixel.height * 1.1 - crease * 0.8;
    pixel.color = mix(
      ramp(colors, 0.5 + clouds(pixel, 30) * 0.6 + crease * 0.5),
      0x5e2408,
      char * browning,
    );
  });
  paintRootTops(brush.at(path[0]), {
    angles: [-0.25, 0, 0.25],
    colors: [0x55701e, 0xa3a83c],
    x: -36,
    path: line({ length: 28, bow: 2, steps: 4 }),
    radius: 4,
    level,
    lift: 9,
  });
});

const PARSNIP_SKIN = [0xb89458, 0xead6a4, 0xf9efd0];

/** A whole root; with whiter `colors`, a daikon. */
export const parsnip = part(
  { depicts: ["parsnip", "daikon"] },
  (brush, { colors = PARSNIP_SKIN }) => {
    const level = brush.levelUnder({ radiusX: 200, radiusY: 40, rest: 0.9 });
    paintRootTops(brush.at({ x: -215 }), {
      angles: [-0.3, 0.3, 0],
      colors: [0x5c9430, 0xb4cc6c],
      x: -40,
      path: line({ length: 60 }),
      radius: 7,
      level,
      lift: 12,
    });
    const path = line({ length: 400, bow: brush.random.within(14) });
    const strand = { path, radius: (along) => 4 + 46 * (1 - along) ** 1.4 };
    brush.tube({ ...strand, level, translucency: 0.5 }, (pixel) => {
      const crease = ease(0.45, 0.85, noise(pixel, 7, 70));
      pixel.height += 4 - crease;
      pixel.color = ramp(colors, 0.72 + clouds(pixel, 50) * 0.2 - crease * 0.6);
    });
  },
);

/** A baton split from the root, so that it narrows to a caramelized tip. */
export const roastedParsnip = part({ depicts: ["parsnip"], vary: 0.12 }, (brush) => {
  const browning = brush.random.between(0, 0.2);
  const taper = (along) => 0.68 - 0.4 * along;
  const shape = { radiusX: 140, radiusY: 34, squareness: 6, taper, wobble: 0.04 };
  brush.blob({ ...shape, rest: 0.8, gloss: 0.65, translucency: 0.6 }, (pixel) => {
    const core = bell(pixel.across, 0.35);
    pixel.height = 6 + 13 * bevel(pixel.inset, 10) + core * 3 + noise(pixel, 36, 18) * 0.9;
    pixel.color = mix(0xfbe9b8, 0xf0cc78, core);
    brown(
      pixel,
      browning +
        clouds(pixel, 44, 32) * 0.32 +
        ease(0.2, 1.1, pixel.along) * 0.45 +
        ease(0.6, 1, pixel.radial) * 0.26,
    );
  });
});
