import { brown } from "../forms/cooking.js";
import { mix, ramp } from "../paint/color.js";
import { bell, bevel, ease } from "../paint/curves.js";
import { cells, clouds, noise, noiseAt } from "../paint/noise.js";
import { line } from "../paint/paths.js";
import { part } from "../scene/part.js";

export const bananaSlice = part({ depicts: ["banana"] }, (brush) => {
  const shape = { radiusX: 40, radiusY: 38, wobble: 0.025 };
  brush.blob({ ...shape, rest: 0.9, gloss: 0.5, translucency: 0.8 }, (pixel) => {
    const { radial, bearing } = pixel;
    const core = ease(0.55, 0.1, radial + 0.14 * Math.cos(bearing * 3)) * 0.8;
    const seeds = bell(radial - 0.22, 0.055) * ease(0.4, 0.9, Math.cos(bearing * 6));
    pixel.height = 11 * bevel(pixel.inset, 6) + noise(pixel, 5) * 0.15;
    pixel.color = mix(
      mix(
        0xf3e2ac,
        0xe6c574,
        core + ease(0.88, 1, radial) * 0.7 + noiseAt(bearing * 6, radial) * 0.12,
      ),
      0x6b4722,
      seeds,
    );
  });
});

/** Half a banana, split along its length and fried with the cut side down. */
export const splitBanana = part({ depicts: ["banana"], vary: 0.04 }, (brush) => {
  const level = brush.levelUnder({ radiusX: 200, radiusY: 40, rest: 0.4 });
  const path = line({ length: 440, bow: 70, steps: 160 });
  const radius = (along) => 11 + 33 * (1 - Math.abs(along * 2 - 1) ** 4);
  brush.tube({ y: -45, path, radius, level, gloss: 0.9, translucency: 0.8 }, (pixel) => {
    const core = bell(pixel.across, 0.2);
    const searing = ease(-0.5, 0.8, clouds(pixel, 90, 44)) * 0.5 + bell(pixel.inset - 8, 6) * 0.26;
    pixel.height = 8 + 14 * bevel(pixel.inset, 12) - core * 1.5 + noise(pixel, 40, 14) * 0.5;
    pixel.color = mix(0xfee9a0, 0xf0c460, core);
    brown(pixel, searing * (1 - core * 0.5));
    pixel.color = mix(pixel.color, 0x54300f, core * ease(0.4, 0.7, noise(pixel, 8, 6)));
  });
});

const PLANTAIN_GOLDS = [0xe8a828, 0xf6cc4c, 0xfbe284];

/** A slanted slice with a ring of dark seeds. */
export const plantainChip = part({ depicts: ["plantain"], vary: 0.1 }, (brush) => {
  const curl = brush.random.between(2, 9);
  const shape = { radiusX: 92, radiusY: 48, wobble: 0.04 };
  brush.blob({ ...shape, rest: 0.92, gloss: 0.4, translucency: 0.6 }, (pixel) => {
    const heart = bell(pixel.radial - 0.26, 0.12) * ease(-0.7, 0.3, Math.cos(pixel.bearing * 6));
    const seed = ease(0.45, 0.25, cells(pixel, 8, 5).fromCenter) * ease(0.3, 0.7, heart);
    const ray = noiseAt(pixel.bearing * 6, pixel.seed + pixel.radial);
    pixel.height =
      2 + 3 * bevel(pixel.inset, 3) + curl * pixel.along ** 2 + clouds(pixel, 30) * 1.1;
    pixel.color = mix(
      ramp(PLANTAIN_GOLDS, 0.62 + ray * 0.14 + noise(pixel, 4) * 0.1 - heart * 0.55),
      0x5c3414,
      seed * 0.85,
    );
    brown(pixel, 0.36 * ease(0.65, 1.15, pixel.radial + clouds(pixel, 50) * 0.4));
  });
});
