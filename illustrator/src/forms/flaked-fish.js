import { ease, fraction } from "../paint/curves.js";
import { noise, noiseAt } from "../paint/noise.js";

/** The curved flakes of cooked fish: the `rise` of each toward its edge, and the `gap` after it. */
export function flakeAt(pixel, width) {
  const flakes = (pixel.x + Math.sqrt(pixel.y ** 2 + 900) * 0.6 + noise(pixel, 60) * 7) / width;
  const share = fraction(flakes);
  const parting = ease(-0.7, 0.6, noiseAt(Math.floor(flakes) * 3 + pixel.seed, pixel.y / 130));
  return {
    rise: ease(0, 0.3, share) * ease(1, 0.85, share) * parting - parting,
    gap: (ease(0.16, 0, share) + ease(0.9, 1, share)) * parting,
  };
}
