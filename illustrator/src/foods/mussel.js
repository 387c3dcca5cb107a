import { mix, ramp } from "../paint/color.js";
import { distance, dome, ease } from "../paint/curves.js";
import { clouds, noise, noiseAt } from "../paint/noise.js";

export const depicts = ["mussel"];
export const defaults = { vary: 0.08 };

const SHELL = [0x12141c, 0x222838, 0x44526e];
const PEARL = [0xe6e6e4, 0xb4c0d0, 0x5a6c92];
const MEAT = [0xe06c1c, 0xf89a3c, 0xfdc880];
const VALVE = { x: 84, radiusX: 88, radiusY: 41, taper: (along) => 0.92 + 0.36 * along };

/** A steamed mussel, gaping at its hinge. */
export function draw(brush) {
  const level = brush.levelUnder({ radiusX: 80, radiusY: 50, rest: 0.7 });
  const hinge = brush.at({ x: -84 });
  const gape = brush.random.pick([-1, 1]) * brush.random.between(0.2, 0.28);

  hinge.at({ angle: -gape }).blob({ ...VALVE, level, gloss: 0.85 }, (pixel) => {
    const growth = noiseAt(distance(pixel.x + 88, pixel.y * 1.5) / 9, pixel.seed);
    pixel.height = 4 + 20 * dome(pixel.radial) + growth * 0.4;
    const shell = ramp(SHELL, 0.4 + growth * 0.3 + clouds(pixel, 50) * 0.3);
    pixel.color = mix(shell, 0x7a5430, ease(4, 0, pixel.inset) * 0.7);
  });

  const open = hinge.at({ angle: gape });
  open.blob({ ...VALVE, level, replace: true, gloss: 0.8, translucency: 0.2 }, (pixel) => {
    pixel.height = 14 + 12 * pixel.radial ** 3;
    const pearl = ramp(PEARL, pixel.radial ** 3 + noise(pixel, 30) * 0.2);
    pixel.color = mix(pearl, SHELL[0], ease(0.78, 0.88, pixel.radial));
  });
  const meat = { ...VALVE, x: 106, radiusX: 48, radiusY: 29, wobble: 0.13 };
  open.blob({ ...meat, level, gloss: 0.8, translucency: 0.7 }, (pixel) => {
    const frill =
      ease(0.8, 0.95, pixel.radial + noise(pixel, 9) * 0.06) * ease(0, 0.5, pixel.across);
    pixel.height = 18 + 14 * dome(pixel.radial) + noise(pixel, 30) * 2;
    const flesh = ramp(MEAT, 0.8 - pixel.radial * 0.5 + noise(pixel, 26) * 0.2);
    pixel.color = mix(flesh, 0x6a3012, frill * 0.85);
  });
}
