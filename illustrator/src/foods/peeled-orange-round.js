import { ORANGE } from "../forms/citrus.js";
import { mix, ramp } from "../paint/color.js";
import { bevel, ease } from "../paint/curves.js";
import { noise, noiseAt } from "../paint/noise.js";

export const depicts = ["orange"];
export const defaults = { vary: 0.1 };

export function draw(brush) {
  brush.blob({ radius: 80, wobble: 0.03, rest: 0.85, gloss: 0.9, translucency: 0.9 }, (pixel) => {
    const segment = Math.abs(Math.sin(pixel.bearing * 5 + noise(pixel, 90) * 0.25));
    const inset = pixel.inset - 4 * (1 - segment);
    const membrane = Math.max(
      ease(0.11, 0.02, segment * pixel.radial) * 0.75,
      ease(0.14, 0.09, pixel.radial),
    );
    const pulp = noiseAt(pixel.bearing * 11 + pixel.seed, pixel.radial * 4);
    pixel.opacity = inset;
    pixel.height = 7 + 7 * bevel(inset, 6) + pixel.along * 4 + pulp * 0.5 - membrane;
    pixel.color = mix(
      ramp(ORANGE.flesh, 0.6 + pulp * 0.28 - pixel.radial ** 3 * 0.4),
      ORANGE.pith,
      membrane,
    );
  });
}
