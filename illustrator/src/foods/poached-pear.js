import { paintPear } from "../forms/pears.js";
import { paintFootShadow } from "../forms/standing.js";
import { mix, ramp, WHITE } from "../paint/color.js";
import { bell, dome, ease, TURN } from "../paint/curves.js";
import { noise, noiseAt } from "../paint/noise.js";

export const depicts = ["pear"];

const GARNET = [0x580a20, 0xa41434, 0xdc4050];

/** Peeled, stained red and standing upright, seen from the side. */
export function draw(brush) {
  paintFootShadow(brush, { y: 138, radius: 80 });
  paintPear(brush.at({ angle: -TURN / 4 }), { thickness: 16, gloss: 0.6 }, (pixel, bulge) => {
    const side = pixel.across / (0.15 + 0.85 * dome(pixel.along * 0.95));
    const paring = noiseAt(side * 5 + pixel.seed, pixel.along * 0.6);
    const flesh = ramp(
      GARNET,
      0.3 + bulge * 0.3 - side * 0.24 + pixel.along * 0.2 + paring * 0.08 + noise(pixel, 2) * 0.03,
    );
    const glint =
      ease(0.13, 0.04, Math.abs(side + 0.5 + noise(pixel, 14, 5) * 0.03)) *
      (bell(pixel.along + 0.2, 0.24) + bell(pixel.along - 0.68, 0.14));
    pixel.color = mix(flesh, WHITE, glint * 0.6);
  });
}
