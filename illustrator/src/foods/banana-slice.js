import { mix } from "../paint/color.js";
import { bell, bevel, ease } from "../paint/curves.js";
import { noise, noiseAt } from "../paint/noise.js";

export const depicts = ["banana"];

export function draw(brush) {
  brush.blob(
    { radiusX: 40, radiusY: 38, wobble: 0.025, rest: 0.9, gloss: 0.5, translucency: 0.8 },
    (pixel) => {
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
    },
  );
}
