import { APPLE_FLESH, APPLE_SKIN } from "../forms/apple.js";
import { mix, ramp } from "../paint/color.js";
import { bevel, ease } from "../paint/curves.js";
import { clouds, noise } from "../paint/noise.js";

export const depicts = ["apple"];
export const defaults = { vary: 0.12 };

/** Each keeps its skin: along one side, or on both tips. */
export function draw(brush) {
  const { random } = brush;
  const isOuterCut = random.chance(0.8);
  const outline = { radiusX: random.between(70, 90), radiusY: 11, corner: 3 };
  brush.blob({ ...outline, rest: 0.92, lift: -4, gloss: 0.7, translucency: 0.7 }, (pixel) => {
    const skin = isOuterCut
      ? ease(0.2, 0.32, pixel.across)
      : ease(0.88, 0.9, Math.abs(pixel.along));
    pixel.height = 7 + 4 * bevel(pixel.inset, 3) - Math.abs(pixel.across - 0.3) * 2.5;
    pixel.color = mix(
      ramp(APPLE_FLESH, 0.42 + noise(pixel, 30, 8) * 0.2 - pixel.across * 0.15),
      ramp(APPLE_SKIN, 0.25 + clouds(pixel, 60, 30) * 0.55),
      skin,
    );
  });
}
