import { paintRootTops } from "../forms/root-tops.js";
import { mix, ramp } from "../paint/color.js";
import { ease } from "../paint/curves.js";
import { clouds, noise, noiseAt } from "../paint/noise.js";
import { line } from "../paint/paths.js";

export const depicts = ["carrot"];

const ORANGES = [
  [0xffa230, 0xf27a12],
  [0xff9424, 0xe8640e],
];

export function draw(brush, { browning = 0.6 }) {
  const { random } = brush;
  const colors = random.pick(ORANGES);
  const seed = random.between(0, 99);
  const path = line({ length: random.between(240, 290), bow: random.within(14) });
  const radius = (along) => 25 - 16 * along ** 1.6 + noiseAt(along * 7, seed);
  const [level] = brush.tube(
    { path, radius, stiffness: 60, lift: -4, gloss: 0.7, translucency: 0.5 },
    (pixel) => {
      const crease = ease(0.45, 0.9, noise(pixel, 3.5, 30));
      const char = ease(0.1, 0.9, clouds(pixel, 70, 24) + ease(0.7, 1, pixel.along) * 0.6);
      pixel.height = pixel.height * 1.1 - crease * 0.8;
      pixel.color = mix(
        ramp(colors, 0.5 + clouds(pixel, 30) * 0.6 + crease * 0.5),
        0x5e2408,
        char * browning,
      );
    },
  );
  paintRootTops(brush.at(path[0]), {
    angles: [-0.25, 0, 0.25],
    colors: [0x55701e, 0xa3a83c],
    x: -36,
    path: line({ length: 28, bow: 2, steps: 4 }),
    radius: 4,
    level,
    lift: 9,
  });
}
